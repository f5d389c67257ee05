import { screen, waitFor } from '@testing-library/react-native';
import { getButton } from '../../../test/buttons';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { useProfileSync } from '../../hooks/useProfileSync';
import CreditsScreen from './CreditsScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import EditProfileScreen from './EditProfileScreen';
import MeScreen from './MeScreen';

const ORDER_ID = '00000000-0000-4000-8000-0000000000b1';

const SyncedMeScreen = props => {
  useProfileSync();
  return <MeScreen {...props} />;
};

test('large text chosen offline applies at once and is saved on reconnect', async () => {
  const { api, user, setOnline } = await renderScreen(SyncedMeScreen, {
    isOnline: false,
  });

  await user.press(screen.getByRole('switch', { name: /Large text/ }));
  expect(screen.getByText('Large text')).toHaveStyle({ fontSize: 25.5 });

  await setOnline(true);
  await waitFor(() => expect(api.state.profile.displayMode).toBe('large'));
});

test('sign-out warns about unsent items', async () => {
  const { services, user } = await renderScreen(MeScreen);
  services.session.addAccountHandler({ countUnsent: () => 3 });

  await user.press(getButton('Sign out'));

  expect(await screen.findByText('3 items not sent yet')).toBeOnTheScreen();
  expect(services.session.getState().status).toBe('signedIn');
});

test('denied notifications offer Settings', async () => {
  const { services, user } = await renderScreen(MeScreen, {
    setUp: context =>
      context.services.notifications.setState({ permission: 'denied' }),
  });

  await user.press(
    await screen.findByRole('button', { name: 'Open Settings' }),
  );

  expect(services.notifications.getState().openSettingsCount).toBe(1);
});

test('chosen and typed allergies are saved together', async () => {
  const { api, user } = await renderScreen(EditProfileScreen);
  await user.press(screen.getByRole('checkbox', { name: 'Penicillin' }));
  await user.paste(
    screen.getByLabelText('Other allergies'),
    ' Peanuts,, penicillin; iodine ',
  );

  await user.press(getButton('Save'));

  expect(api.state.profile.allergies).toEqual([
    'Penicillin',
    'Peanuts',
    'iodine',
  ]);
});

test.each(['1851', '2999', '51', '19.5'])(
  'the birth year %s is refused',
  async birthYear => {
    const { api, user } = await renderScreen(EditProfileScreen);
    await user.paste(screen.getByLabelText('Year of birth'), birthYear);

    await user.press(getButton('Save'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a year from/);
    expect(api.findRequests('PATCH', '/me')).toEqual([]);
  },
);

test('a ledger entry opens the order that it refers to', async () => {
  const entry = {
    id: ORDER_ID,
    delta: 50,
    reason: 'refund',
    description: 'Order refunded',
    refKind: 'order',
    refId: ORDER_ID,
    at: '2027-01-12T08:00:00Z',
  };
  const { user, getOpenedRoute } = await renderScreen(CreditsScreen, {
    setUp: ({ api }) => api.state.creditEntries.push(entry),
  });

  await user.press(
    await screen.findByRole('button', { name: /Order refunded/ }),
  );

  expect(getOpenedRoute()).toEqual({
    name: 'OrderStatus',
    params: { orderId: ORDER_ID },
  });
});

test('a blocked deletion shows the reason', async () => {
  const { api, user } = await renderScreen(DeleteAccountScreen);
  api.post('/me/deletion-code', () =>
    abort(409, 'deletion_blocked', 'An order is on its way.'),
  );

  await user.press(getButton('Text me a code to confirm'));

  expect(await screen.findByText('An order is on its way.')).toBeOnTheScreen();
});

test('a wrong deletion code keeps the account signed in', async () => {
  const { api, services, user } = await renderScreen(DeleteAccountScreen);
  api.delete('/me', () => abort(400, 'wrong_code', 'That code is wrong.'));
  await user.press(getButton('Text me a code to confirm'));
  await user.paste(await screen.findByLabelText('Six-digit code'), '111111');

  await user.press(getButton('Delete my account'));

  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  expect(services.session.getState().status).toBe('signedIn');
});

test('a saved profile closes its form', async () => {
  const { user, hasGoneBack } = await renderScreen(EditProfileScreen);
  await user.paste(screen.getByDisplayValue('Ruth Adler'), 'Ruth Baum');

  await user.press(getButton('Save'));

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
