import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakePhoto } from '../../../dev/fakes/fakePickers';
import { getButton } from '../../../test/buttons';
import { buildManagerMessage } from '../../../test/fakes/api/care';
import { buildAlert } from '../../../test/fakes/api/vitals';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { restartScreen } from '../../../test/restartScreen';
import CareScreen from './CareScreen';

const PATH = '/manager-messages';

// GiftedChat renders nothing until it has a size.
const layOutChat = () =>
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

const renderChat = async options => {
  const context = await renderScreen(CareScreen, options);
  layOutChat();
  return context;
};

const typeMessage = text =>
  fireEvent.changeText(screen.getByLabelText('Message'), text);

// The message list and the navigator render again from timers, which would fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a suggested question is sent with one tap', async () => {
  const { api, user } = await renderChat();

  await user.press(
    await screen.findByRole('button', { name: 'How did I sleep?' }),
  );

  expect(await screen.findByText(/Sent \d/)).toBeOnTheScreen();
  expect(api.state.managerMessages).toMatchObject([
    { text: 'How did I sleep?' },
  ]);
});

test('an offline message is marked unsent, with the warning signs and a call button', async () => {
  const { user } = await renderChat({ isOnline: false });

  typeMessage('chest pain');
  await user.press(getButton('Send'));

  expect(screen.getByText(/Not sent yet/)).toBeOnTheScreen();
  expect(screen.getByText(/trouble breathing/)).toBeOnTheScreen();
  expect(getButton('Call 911')).toBeOnTheScreen();
});

test('a refused message shows the reason and can be sent again', async () => {
  const { api, user } = await renderChat();
  api.post(PATH, () =>
    abort(422, 'invalid_input', 'That has a hidden character.'),
  );
  typeMessage('Hello');
  await user.press(getButton('Send'));
  await screen.findByText(/Not sent\. That has a hidden character\./);

  api.post(PATH, ({ body }) => {
    api.state.managerMessages = [buildManagerMessage({ id: body.id })];
    return api.state.managerMessages[0];
  });
  await user.press(getButton('Try again'));

  expect(await screen.findByText(/Sent \d/)).toBeOnTheScreen();
});

test('the text of a message with a refused photo can be sent alone', async () => {
  const { api, services, user } = await renderChat();
  api.post('/images', () =>
    abort(422, 'image_damaged', 'This photo is damaged.'),
  );
  await act(() =>
    services.outbox.sendMessage(PATH, {
      text: 'My rash',
      photoUri: createFakePhoto().uri,
    }),
  );

  await user.press(
    await screen.findByRole('button', { name: 'Send text only' }),
  );

  expect(await screen.findByText(/Sent \d/)).toBeOnTheScreen();
  expect(api.state.managerMessages).toMatchObject([{ text: 'My rash' }]);
  expect(services.outbox.countUnsent()).toBe(0);
});

test('an overlong message is kept and cannot be sent', async () => {
  await renderChat();

  typeMessage('a'.repeat(2001));

  expect(
    screen.getByText('This message is 1 character too long.'),
  ).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

test('a draft survives a visit to another section', async () => {
  const { user } = await renderChat();
  typeMessage('My ankles');

  await user.press(screen.getByRole('tab', { name: 'Records' }));
  await user.press(screen.getByRole('tab', { name: 'Chat' }));
  layOutChat();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My ankles');
});

test('a draft and its photo survive a restart', async () => {
  const context = await renderChat();
  typeMessage('My ankles');
  await context.user.press(getButton('Add a photo'));
  await context.user.press(getButton('Choose from library'));

  await restartScreen(context, CareScreen);
  layOutChat();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My ankles');
  expect(screen.getByText('Photo ready to send')).toBeOnTheScreen();
});

test('the wait for a reply is explained', async () => {
  const { user } = await renderChat();

  typeMessage('Hello');
  await user.press(getButton('Send'));

  expect(await screen.findByText('A reply is on its way…')).toBeOnTheScreen();
});

test('a reply that arrives is announced with its sender', async () => {
  const { api, emitSocketEvent } = await renderChat();
  const message = buildManagerMessage({
    sender: 'ai',
    replyKind: 'answer',
    text: 'You slept well.',
  });
  api.state.managerMessages = [message];

  await emitSocketEvent('message:new', { threadPath: PATH, message });
  await screen.findByText('You slept well.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'AI wrote: You slept well.',
  );
});

test('a prefilled message can be sent as it is', async () => {
  const { api, user } = await renderChat({
    params: { prefillText: 'Could you call me?' },
  });

  await user.press(getButton('Send'));

  await screen.findByText(/Sent \d/);
  expect(api.state.managerMessages).toMatchObject([
    { text: 'Could you call me?' },
  ]);
});

test('an attached alert goes with one message only', async () => {
  const alert = buildAlert();
  const { api, user } = await renderChat({
    params: { alertId: alert.id },
    setUp: context => context.api.state.alerts.push(alert),
  });

  await user.press(getButton('Send'));

  await screen.findByText(/Sent \d/);
  expect(api.findRequests('POST', PATH)[0].body).toMatchObject({
    text: 'Why did I get this alert?',
    alertId: alert.id,
  });
  expect(screen.queryByRole('button', { name: 'Remove alert' })).toBeNull();
});

test.each(['emergency', 'caution'])(
  'a reply of kind %s arrives live with the AI label and a call button',
  async replyKind => {
    const { api, emitSocketEvent } = await renderChat();
    const message = buildManagerMessage({
      sender: 'ai',
      replyKind,
      text: 'This could be an emergency.\n\nFor reference only.',
    });
    api.state.managerMessages = [message];

    await emitSocketEvent('message:new', { threadPath: PATH, message });

    expect(await screen.findByText('AI')).toBeOnTheScreen();
    expect(getButton('Call 911')).toBeOnTheScreen();
  },
);

test('opening the chat marks its newest message as read', async () => {
  const message = buildManagerMessage({ sender: 'ai', replyKind: 'answer' });
  const { api } = await renderChat({
    setUp: ({ api: { state } }) => {
      state.managerMessages = [message];
      state.chatStatus.unreadCount = 1;
    },
  });

  await waitFor(() =>
    expect(api.findRequests('POST', '/manager-chat/read')).toMatchObject([
      { body: { messageId: message.id } },
    ]),
  );
});
