import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  AppText,
  Button,
  ConfirmDialog,
  Notice,
  Screen,
  showToast,
} from '../../components/common';
import ScopesField from '../../components/family/ScopesField';
import {
  createSubmitHandler,
  FormError,
  PhoneField,
  UnsavedChangesGuard,
} from '../../components/forms';
import { NEVER_SHARED_MESSAGE, SCOPE_OPTIONS } from '../../content/family';
import { useCreateShareGrant } from '../../hooks/useFamily';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatPhone } from '../../utils/phone';
import { formatList } from '../../utils/text';

const InviteFamilyScreen = ({ navigation }) => {
  const isOnline = useIsOnline();
  const createGrant = useCreateShareGrant();
  const form = useForm({
    defaultValues: {
      viewerPhone: '',
      scopes: SCOPE_OPTIONS.map(option => option.value),
    },
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const { viewerPhone, scopes } = form.getValues();

  const handleContinue = async () => {
    Keyboard.dismiss();
    setIsConfirming(await form.trigger());
  };

  const handleConfirm = createSubmitHandler(form, async invite => {
    await createGrant.mutateAsync(invite).finally(() => setIsConfirming(false));
    showToast('Invitation sent');
    navigation.goBack();
  });

  return (
    <Screen
      title="Invite family"
      offlineMessage="You can send the invitation when you’re back online."
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Continue"
            disabled={!isOnline}
            onPress={handleContinue}
          />
        </>
      }
    >
      <PhoneField
        control={form.control}
        name="viewerPhone"
        label="Their phone number"
        hint="We will text them an invitation."
        autoComplete="off"
      />
      <ScopesField control={form.control} />
      <Notice
        tone="primary"
        icon="shield-lock-outline"
        message={NEVER_SHARED_MESSAGE}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Is this the right number?"
        message={`Whoever has this number will see your ${formatList(scopes)}.`}
        confirmLabel="Send invitation"
        cancelLabel="Change it"
        loading={form.formState.isSubmitting}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      >
        <AppText variant="heading">{formatPhone(viewerPhone)}</AppText>
      </ConfirmDialog>
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
};

export default InviteFamilyScreen;
