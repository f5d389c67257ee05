import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { getButton } from '../../../test/buttons';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../utils/errors';
import { createSubmitHandler, FormError, TextField } from '../forms';
import { Button, ConfirmDialog, ErrorState, Screen, Sheet } from '.';

const FAILURE = new ApiError({
  code: 'conflict',
  message: 'That was refused.',
});

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

const FormScreen = () => {
  const form = useForm({ defaultValues: { name: '' } });
  const handleSave = createSubmitHandler(form, () => Promise.reject(FAILURE));
  return (
    <Screen
      title="Profile"
      readAloudText="Tell us your name."
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        rules={{ required: 'Enter your name.' }}
      />
      <FormError control={form.control} />
    </Screen>
  );
};

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});

describe('screen-reader order', () => {
  test('a screen reads its header, the offline banner, its content and then its footer', async () => {
    await renderScreen(FormScreen, { isOnline: false });

    const expectedOrder = [
      getButton('Back'),
      screen.getByRole('heading', { name: 'Profile' }),
      getButton('Read aloud'),
      screen.getByRole('alert'),
      screen.getByLabelText('Name'),
      getButton('Save'),
    ];
    const treeOrder = screen.root.findAll(node => expectedOrder.includes(node));

    expect(treeOrder.map(node => expectedOrder.indexOf(node))).toEqual([
      0, 1, 2, 3, 4, 5,
    ]);
  });

  test.each([
    ['dialog', <ConfirmDialog visible title="Sign out?" confirmLabel="Yes" />],
    ['sheet', <Sheet visible title="Sign out?" />],
  ])('an open %s hides the screen behind it', async (_name, modal) => {
    await renderScreen(() => <Screen title="Me">{modal}</Screen>);

    expect(screen.getAllByRole('heading')).toEqual([
      screen.getByText('Sign out?'),
    ]);
  });

  test('a closed dialog hides nothing', async () => {
    await renderScreen(() => (
      <Screen title="Me">
        <ConfirmDialog visible={false} title="Sign out?" />
      </Screen>
    ));

    expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Me')]);
  });
});

test('opening a dialog dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(() => <ConfirmDialog visible title="Leave?" />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});

describe('announcements', () => {
  test('a field error is announced', async () => {
    const { user } = await renderScreen(FormScreen);

    await user.press(getButton('Save'));

    expect(listAnnouncements()).toEqual(['Enter your name.']);
  });

  test('a failed save is announced', async () => {
    const { user } = await renderScreen(FormScreen);
    await user.paste(screen.getByLabelText('Name'), 'Ruth');

    await user.press(getButton('Save'));

    expect(listAnnouncements()).toEqual([FAILURE.message]);
  });

  test('a failure in a dialog is announced', async () => {
    await renderScreen(() => (
      <ConfirmDialog visible title="Unpair?" error={FAILURE} />
    ));

    expect(listAnnouncements()).toEqual([FAILURE.message]);
  });

  test('a failed load is announced', async () => {
    await renderScreen(() => (
      <ErrorState title="No alerts loaded" error={FAILURE} />
    ));

    expect(listAnnouncements()).toEqual([
      `No alerts loaded. ${FAILURE.message}`,
    ]);
  });
});

describe('read-aloud', () => {
  const startReading = async options => {
    const context = await renderScreen(FormScreen, options);
    await context.user.press(getButton('Read aloud'));
    return { ...context, speech: context.services.speech };
  };

  test('speaks the text of the screen', async () => {
    const { speech } = await startReading();

    expect(speech.getState().spokenTexts).toEqual(['Tell us your name.']);
  });

  test.each(['Stop reading', 'Back'])('stops on "%s"', async buttonName => {
    const { speech, user } = await startReading();

    await user.press(getButton(buttonName));

    expect(speech.getState().isSpeaking).toBe(false);
  });

  test('is offered again when the speech ends', async () => {
    const { speech } = await startReading();

    await act(async () => speech.finishSpeaking());

    expect(getButton('Read aloud')).toBeOnTheScreen();
  });

  test('explains a failure of the speech engine', async () => {
    const failToSpeak = () => Promise.reject(new Error('No speech engine'));
    await startReading({
      adapters: { speech: { speak: failToSpeak, stop: async () => {} } },
    });

    expect(screen.getByText(/can’t read aloud/)).toBeOnTheScreen();
  });
});
