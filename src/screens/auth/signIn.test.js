import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getButton } from '../../../test/buttons';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import ConsentScreen from './ConsentScreen';
import SignInScreen from './SignInScreen';
import VerifyCodeScreen from './VerifyCodeScreen';

const PHONE = '+12025550101';

const renderCodeScreen = () =>
  renderScreen(VerifyCodeScreen, {
    isSignedIn: false,
    params: { phone: PHONE },
  });

describe('phone number', () => {
  const submitPhone = async (user, text) => {
    await user.paste(screen.getByLabelText('Phone number'), text);
    await user.press(getButton('Send code'));
  };

  test.each(['(202) 555-0101', '２０２５５５０１０１', '٢٠٢٥٥٥٠١٠١'])(
    '%s is sent in E.164',
    async text => {
      const { api, user, getOpenedRoute } = await renderScreen(SignInScreen, {
        isSignedIn: false,
      });

      await submitPhone(user, text);

      expect(api.findRequests('POST', '/auth/code')[0].body).toEqual({
        phone: PHONE,
      });
      expect(getOpenedRoute()).toEqual({
        name: 'VerifyCode',
        params: { phone: PHONE },
      });
    },
  );

  test('an incomplete number is refused without a request', async () => {
    const { api, user } = await renderScreen(SignInScreen, {
      isSignedIn: false,
    });

    await submitPhone(user, '202 55');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /doesn’t look complete/,
    );
    expect(api.findRequests('POST', '/auth/code')).toEqual([]);
  });

  test('the chosen country supplies the calling code', async () => {
    const { api, user } = await renderScreen(SignInScreen, {
      isSignedIn: false,
    });
    await user.press(getButton('Country code +1'));
    await user.paste(
      await screen.findByLabelText('Search countries'),
      'united king',
    );
    await user.press(screen.getByRole('radio', { name: /United Kingdom/ }));

    await submitPhone(user, '07400 123456');

    expect(api.findRequests('POST', '/auth/code')[0].body).toEqual({
      phone: '+447400123456',
    });
  });
});

describe('code', () => {
  test.each([
    ['１２３４５６', '123456'],
    ['١٢٣٤٥٦', '123456'],
    ['123 456', '123456'],
    ['012345', '012345'],
  ])('a pasted %s signs in as %s', async (text, code) => {
    const { api, services, user } = await renderCodeScreen();

    await user.paste(screen.getByLabelText('Six-digit code'), text);

    await waitFor(() =>
      expect(services.session.getState().status).toBe('signedIn'),
    );
    expect(api.findRequests('POST', '/auth/verify')).toMatchObject([
      { body: { phone: PHONE, code } },
    ]);
  });

  test('a wrong code shows the message and empties the field', async () => {
    const { api, user } = await renderCodeScreen();
    api.post('/auth/verify', () =>
      abort(400, 'wrong_code', 'That code is wrong.'),
    );

    await user.paste(screen.getByLabelText('Six-digit code'), '111111');

    expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a new code is offered only after the countdown', async () => {
    await renderCodeScreen();
    expect(getButton(/Send a new code in/)).toBeDisabled();

    const getRealTime = Date.now;
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getRealTime() + 31_000);
    const button = await screen
      .findByRole('button', { name: 'Send a new code' }, { timeout: 5000 })
      .finally(() => clock.mockRestore());

    expect(button).toBeEnabled();
  });
});

describe('identity check of a dormant account', () => {
  const CODE = '123456';

  const openIdentityCheck = async respondToAnswers => {
    const context = await renderCodeScreen();
    const { api } = context;
    api.post('/auth/verify', () =>
      abort(403, 'identity_check_required', 'Please confirm.', {
        needsBirthYear: true,
      }),
    );
    // `user.paste` would blur the field after the next step has replaced it.
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), CODE);
    await screen.findByText('Is this you?');
    api.post(
      '/auth/verify',
      respondToAnswers ??
        (() => ({ token: 'token', profile: api.state.profile })),
    );
    return context;
  };

  const submitAnswers = async user => {
    await user.paste(screen.getByLabelText('Your first name'), 'Ruth');
    await user.paste(screen.getByLabelText('Year of birth'), '1951');
    await user.press(getButton('Sign in'));
  };

  const getLastSignIn = api =>
    api.findRequests('POST', '/auth/verify').at(-1).body;

  test('the answers are sent with the same code', async () => {
    const { api, services, user } = await openIdentityCheck();

    await submitAnswers(user);

    await waitFor(() => expect(services.session.getUserId()).not.toBeNull());
    expect(getLastSignIn(api)).toMatchObject({
      code: CODE,
      firstName: 'Ruth',
      birthYear: 1951,
    });
  });

  test('a new holder of the number confirms before starting an account', async () => {
    const { api, services, user } = await openIdentityCheck();

    await user.press(getButton('I’ve never used Ringwell'));
    await user.press(await screen.findByText('Start a new account'));

    await waitFor(() => expect(services.session.getUserId()).not.toBeNull());
    expect(getLastSignIn(api)).toMatchObject({ code: CODE, isNewHolder: true });
  });

  test('an expired code returns to the phone number', async () => {
    const { user, hasGoneBack } = await openIdentityCheck(() =>
      abort(400, 'wrong_code', 'That code is wrong or too old.'),
    );

    await submitAnswers(user);

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });
});

test('consent is not recorded until both boxes are ticked', async () => {
  const { api, user } = await renderScreen(ConsentScreen, {
    profile: { needsConsent: true },
  });
  await user.press(
    screen.getByRole('checkbox', { name: /accept the privacy notice/ }),
  );

  await user.press(getButton('Agree and continue'));

  expect(screen.getByText('Tick this box to continue.')).toBeOnTheScreen();
  expect(api.findRequests('POST', '/me/consent')).toEqual([]);
});
