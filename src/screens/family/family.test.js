import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { pressButton } from '../../../test/buttons';
import { buildAlert } from '../../../test/fakes/api/vitals';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { useSharedAccess } from '../../hooks/useSharedAccess';
import EncouragementsScreen from './EncouragementsScreen';
import InviteFamilyScreen from './InviteFamilyScreen';
import SharedPatientScreen from './SharedPatientScreen';
import ShareGrantScreen from './ShareGrantScreen';

const OWNER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const HOME_ROUTE = '/shared-patients/<ownerId>/home';
const ENCOURAGEMENT_PATH = `/shared-patients/${OWNER_ID}/encouragements`;

describe('inviting', () => {
  const enterPhone = async user => {
    await user.paste(
      screen.getByLabelText('Their phone number'),
      '(202) 555-0147',
    );
    await pressButton(user, 'Continue');
  };

  test('nothing is sent before the formatted number is confirmed', async () => {
    const { api, user } = await renderScreen(InviteFamilyScreen);

    await enterPhone(user);

    expect(await screen.findByText('+1 202 555 0147')).toBeOnTheScreen();
    expect(api.findRequests('POST', '/share-grants')).toEqual([]);
  });

  test('a sent invitation closes the form', async () => {
    const { user, hasGoneBack } = await renderScreen(InviteFamilyScreen);

    await enterPhone(user);
    await pressButton(user, 'Send invitation');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });

  test('the server’s refusal is shown on the form', async () => {
    const { api, user } = await renderScreen(InviteFamilyScreen);
    api.post('/share-grants', () =>
      abort(409, 'already_invited', 'Already invited.'),
    );

    await enterPhone(user);
    await pressButton(user, 'Send invitation');

    await waitFor(() =>
      expect(screen.queryByText('Change it')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Already invited.')).toBeOnTheScreen();
  });
});

test('saved scopes close their form', async () => {
  const grant = {
    id: createUuid(),
    ownerId: OWNER_ID,
    viewerId: null,
    viewerName: null,
    viewerPhone: '+12025550147',
    scopes: ['vitals', 'alerts'],
    state: 'pending',
    invitedAt: new Date().toISOString(),
    acceptedAt: null,
  };
  const { user, hasGoneBack } = await renderScreen(ShareGrantScreen, {
    params: { grantId: grant.id },
    setUp: ({ api }) => {
      api.state.shareGrants.push(grant);
      api.patch('/share-grants/<grantId>', ({ body }) =>
        Object.assign(grant, body),
      );
    },
  });
  await user.press(await screen.findByRole('checkbox', { name: /Reports/ }));

  await pressButton(user, 'Save changes');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

describe('the viewer’s dashboard', () => {
  const GuardedDashboard = props => {
    useSharedAccess(() => {});
    return <SharedPatientScreen {...props} />;
  };

  const renderDashboard = async () => {
    const context = await renderScreen(GuardedDashboard, {
      params: { ownerId: OWNER_ID },
      setUp: ({ api }) =>
        api.get(HOME_ROUTE, () => ({
          ownerId: OWNER_ID,
          name: 'Edith Baum',
          phone: '+12025550147',
          timeZone: 'Asia/Kolkata',
          scopes: ['reports'],
        })),
    });
    await screen.findByText('Send encouragement');
    return context;
  };

  test('times in another zone are said to be the patient’s', async () => {
    await renderDashboard();

    expect(screen.getByText(/All times here are Edith’s/)).toBeOnTheScreen();
  });

  test('read-aloud starts with an open alert', async () => {
    const { services, user } = await renderScreen(SharedPatientScreen, {
      params: { ownerId: OWNER_ID },
      setUp: ({ api }) => api.state.alerts.push(buildAlert()),
    });

    await user.press(await screen.findByRole('button', { name: 'Read aloud' }));

    expect(services.speech.getState().spokenTexts[0]).toMatch(
      /^Alert: Low blood oxygen/,
    );
  });

  test('a refused request erases the cached dashboard', async () => {
    const { api, services } = await renderDashboard();
    api.get(HOME_ROUTE, () => abort(403, 'grant_revoked', 'No longer shared.'));

    await act(() => services.queryClient.invalidateQueries());

    expect(await screen.findByText('Access ended')).toBeOnTheScreen();
    expect(
      services.queryClient.getQueryData(['shared', OWNER_ID, 'home']),
    ).toBeUndefined();
  });

  test('a retried message keeps its id', async () => {
    const { api, user } = await renderDashboard();
    api.post('/shared-patients/<ownerId>/encouragements', () =>
      abort(500, 'server_error', 'Please try again.'),
    );

    await pressButton(user, 'Proud of you!');
    await screen.findByText('Please try again.');
    await pressButton(user, 'Proud of you!');

    const [first, second] = api.findRequests('POST', ENCOURAGEMENT_PATH);
    expect(second.body.id).toBe(first.body.id);
  });
});

test('the patient can call the sender of a message', async () => {
  const viewerId = createUuid();
  const at = new Date().toISOString();
  const { user } = await renderScreen(EncouragementsScreen, {
    setUp: ({ api: { state } }) => {
      state.shareGrants.push({
        id: createUuid(),
        ownerId: OWNER_ID,
        viewerId,
        viewerName: 'Anna Adler',
        viewerPhone: '+12025550102',
        scopes: ['vitals'],
        state: 'accepted',
        invitedAt: at,
        acceptedAt: at,
      });
      state.encouragements.push({
        id: createUuid(),
        senderId: viewerId,
        senderName: 'Anna Adler',
        text: 'Call me when you can',
        at,
      });
    },
  });

  await user.press(await screen.findByRole('button', { name: 'Call Anna' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550102');
});
