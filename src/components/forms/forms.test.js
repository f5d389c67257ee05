import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { useUpdateProfile } from '../../hooks/useProfile';
import { Button, Screen } from '../common';
import {
  createSubmitHandler,
  FormError,
  TextField,
  UnsavedChangesGuard,
} from '.';

const NameScreen = ({ navigation }) => {
  const form = useForm({ defaultValues: { name: '' } });
  const updateProfile = useUpdateProfile();
  const handleSave = createSubmitHandler(form, async values => {
    await updateProfile.mutateAsync(values);
    navigation.goBack();
  });
  return (
    <Screen
      title="Name"
      footer={
        <Button
          label="Save"
          loading={form.formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <TextField control={form.control} name="name" label="Your name" />
      <FormError control={form.control} />
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
};

const renderEditedForm = async options => {
  const context = await renderScreen(NameScreen, options);
  await context.user.paste(screen.getByLabelText('Your name'), 'Ruth');
  return context;
};

test('a server field error appears beside its field', async () => {
  const { api, user } = await renderEditedForm();
  api.patch('/me', () =>
    abort(422, 'invalid_input', 'Check the form.', {
      fields: { name: 'That name is too long.' },
    }),
  );

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('That name is too long.')).toBeOnTheScreen();
});

test('a save while offline shows the cause and keeps the input', async () => {
  const { user } = await renderEditedForm({ isOnline: false });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/can’t reach Ringwell/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ruth');
});

test('going back from an edited form asks first', async () => {
  const { user, hasGoneBack } = await renderEditedForm();

  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(hasGoneBack()).toBe(false);

  await user.press(await screen.findByRole('button', { name: 'Leave' }));
  expect(hasGoneBack()).toBe(true);
});

test('a successful save goes back without asking', async () => {
  const { user, hasGoneBack } = await renderEditedForm();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(hasGoneBack()).toBe(true);
});

test('going back during a save that then fails asks first', async () => {
  const { api, user, hasGoneBack } = await renderEditedForm();
  let finishRequest;
  api.patch('/me', async () => {
    await new Promise(resolve => {
      finishRequest = resolve;
    });
    abort(500, 'server_error', 'Please try again.');
  });
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  finishRequest();

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});
