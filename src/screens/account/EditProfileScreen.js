import { useForm, useWatch } from 'react-hook-form';
import {
  AllergiesFields,
  BirthYearField,
  ConditionsFields,
  NameField,
  SexField,
} from '../../components/account/ProfileFields';
import {
  toFormValues,
  toProfileChanges,
} from '../../components/account/profileForm';
import {
  AppText,
  Button,
  RowGroup,
  Screen,
  SectionTitle,
  showToast,
} from '../../components/common';
import {
  createSubmitHandler,
  FormError,
  SwitchField,
  UnsavedChangesGuard,
} from '../../components/forms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';

const EditProfileScreen = ({ navigation }) => {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: toFormValues(profile) });
  const { control } = form;
  const isViewerOnly = useWatch({ control, name: 'isViewerOnly' });

  const handleSave = createSubmitHandler(form, async values => {
    await updateProfile.mutateAsync(toProfileChanges(values));
    showToast('Your profile is saved.');
    navigation.goBack();
  });

  return (
    <Screen
      title="Your profile"
      offlineMessage="You can save when you’re back online."
      footer={
        <>
          <FormError control={control} />
          <Button
            label="Save"
            loading={form.formState.isSubmitting}
            disabled={!isOnline}
            onPress={handleSave}
          />
        </>
      }
    >
      <NameField control={control} />
      {profile.isViewerOnly && (
        <RowGroup>
          <SwitchField
            control={control}
            name="isViewerOnly"
            label="I only follow a relative"
            subtitle="Turn this off to use Ringwell for your own health too."
          />
        </RowGroup>
      )}
      {!isViewerOnly && (
        <>
          <BirthYearField control={control} />
          <SexField control={control} label="Sex" layout="chips" />
          <SectionTitle>Conditions</SectionTitle>
          <ConditionsFields
            control={control}
            savedEntries={profile.conditions}
          />
          <SectionTitle>Allergies</SectionTitle>
          <AppText variant="caption">
            The pharmacist sees these before packing your order.
          </AppText>
          <AllergiesFields control={control} savedEntries={profile.allergies} />
        </>
      )}
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
};

export default EditProfileScreen;
