import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ConfirmDialog,
  RowGroup,
  showToast,
} from '../../components/common';
import ScopesField from '../../components/family/ScopesField';
import ShareGrantRow from '../../components/family/ShareGrantRow';
import {
  createSubmitHandler,
  FormError,
  UnsavedChangesGuard,
} from '../../components/forms';
import {
  useCreateShareGrant,
  useRevokeShareGrant,
  useUpdateShareGrant,
} from '../../hooks/useFamily';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatAge, formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';

/** Changes the scopes of `grant`, sends an expired invite again, or ends the grant. */
const ShareGrantForm = ({ grant }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createGrant = useCreateShareGrant();
  const updateGrant = useUpdateShareGrant();
  const revokeGrant = useRevokeShareGrant();
  const form = useForm({ defaultValues: { scopes: grant.scopes } });
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);

  const isAccepted = grant.state === 'accepted';
  const isExpired = grant.state === 'expired';
  const phone = formatPhone(grant.viewerPhone);
  const revokeLabel = isAccepted ? 'Stop sharing' : 'Cancel invitation';

  const handleSave = createSubmitHandler(form, async ({ scopes }) => {
    if (isExpired) {
      await createGrant.mutateAsync({ viewerPhone: grant.viewerPhone, scopes });
    } else {
      await updateGrant.mutateAsync({ grantId: grant.id, scopes });
    }
    showToast(isExpired ? 'Invitation sent' : 'Saved');
    navigation.goBack();
  });

  const handleRevoke = () => {
    form.reset();
    revokeGrant.mutateAsync(grant.id).then(
      () => {
        showToast(isAccepted ? 'Sharing stopped' : 'Invitation cancelled');
        navigation.goBack();
      },
      // The dialog shows the mutation's error.
      () => {},
    );
  };

  return (
    <>
      <RowGroup>
        <ShareGrantRow
          grant={grant}
          subtitle={
            isAccepted
              ? `${phone}\nSince ${formatDate(grant.acceptedAt)}`
              : `Sent ${formatAge(grant.invitedAt)}`
          }
        />
      </RowGroup>
      <ScopesField control={form.control} />
      <FormError control={form.control} />
      <Button
        label={isExpired ? 'Invite again' : 'Save changes'}
        disabled={!isOnline}
        loading={form.formState.isSubmitting}
        onPress={handleSave}
      />
      <Button
        variant="dangerOutline"
        label={revokeLabel}
        disabled={!isOnline}
        onPress={() => setIsConfirmingRevoke(true)}
      />
      <ConfirmDialog
        visible={isConfirmingRevoke}
        destructive
        title={`${revokeLabel}?`}
        message={
          isAccepted
            ? `${grant.viewerName ?? phone} will no longer see anything about you or be told of your alerts.`
            : `${phone} will not be able to see anything about you.`
        }
        confirmLabel={revokeLabel}
        cancelLabel={isAccepted ? 'Keep sharing' : 'Keep invitation'}
        loading={revokeGrant.isPending}
        error={revokeGrant.error}
        onConfirm={handleRevoke}
        onCancel={() => setIsConfirmingRevoke(false)}
      />
      <UnsavedChangesGuard control={form.control} />
    </>
  );
};

export default ShareGrantForm;
