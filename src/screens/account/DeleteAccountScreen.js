import { useState } from 'react';
import CodeForm from '../../components/account/CodeForm';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  showToast,
} from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useDeleteAccount,
  useRequestDeletionCode,
} from '../../hooks/usePrivacy';
import { useProfile } from '../../hooks/useProfile';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/text';

const OFFLINE_MESSAGE = 'You need a connection to delete your account.';

const ConfirmationStep = ({ onBack }) => {
  const { phone } = useProfile();
  const requestCode = useRequestDeletionCode();
  const deleteAccount = useDeleteAccount();

  const handleSubmit = async code => {
    await deleteAccount.mutateAsync(code);
    showToast('Your account has been deleted.');
  };

  return (
    <Screen
      title="Confirm deletion"
      onBack={onBack}
      offlineMessage={OFFLINE_MESSAGE}
    >
      <Notice
        tone="danger"
        message="Your readings, records and chats will be gone for good."
      />
      <CodeForm
        phone={phone}
        submitLabel="Delete my account"
        submitVariant="danger"
        submit={handleSubmit}
        resend={() => requestCode.mutateAsync()}
      />
    </Screen>
  );
};

const DeleteAccountScreen = ({ navigation }) => {
  const { creditBalance } = useProfile();
  const requestCode = useRequestDeletionCode();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const errorMessage = requestCode.error && getErrorMessage(requestCode.error);

  if (isConfirming) {
    return <ConfirmationStep onBack={() => setIsConfirming(false)} />;
  }
  return (
    <Screen
      title="Delete account"
      offlineMessage={OFFLINE_MESSAGE}
      footer={
        <>
          {errorMessage && (
            <Notice tone="danger" role="alert" message={errorMessage} />
          )}
          <Button
            variant="danger"
            label="Text me a code to confirm"
            loading={requestCode.isPending}
            disabled={!isOnline}
            onPress={() =>
              requestCode.mutate(undefined, {
                onSuccess: () => setIsConfirming(true),
              })
            }
          />
        </>
      }
    >
      <Notice
        tone="danger"
        title="This can’t be undone"
        message="Alerts stop, and nobody will be watching your readings."
      />
      <RowGroup>
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Your data is erased"
          subtitle="Profile, readings, reports, records, chats and medicines"
        />
        <ListRow
          icon="account-off-outline"
          tone="danger"
          title="Sharing ends"
          subtitle="With your family, and from anyone you follow"
        />
        {creditBalance > 0 && (
          <ListRow
            icon="star-four-points"
            tone="accent"
            title={`You lose ${formatCount(creditBalance, 'credit')}`}
          />
        )}
        <ListRow
          icon="cash-refund"
          title="You get refunds"
          subtitle="For unanswered consultations and orders we haven’t packed yet. Past orders stay without your name."
        />
      </RowGroup>
      <Button
        variant="outline"
        icon="download"
        label="Download my data first"
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
