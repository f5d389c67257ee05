import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText, Button, ConfirmDialog, showErrorToast } from '../common';

/** A button that runs `mutation` after a destructive confirmation. Other props go to `ConfirmDialog`. */
const ConfirmedAction = ({ label, mutation, ...dialogProps }) => {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);

  const handleClose = () => {
    setIsAsking(false);
    mutation.reset();
  };

  const handleConfirm = () =>
    mutation.mutateAsync().then(handleClose, error => {
      // A conflict means that the state has changed, which removes this dialog and its message.
      if (error.status === 409) {
        showErrorToast(error);
      }
    });

  return (
    <>
      <Button
        label={label}
        // Disabled, a text button would look like a heading.
        variant={isOnline ? 'dangerText' : 'dangerOutline'}
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      {!isOnline && (
        <AppText variant="caption" align="center">
          That needs a connection.
        </AppText>
      )}
      <ConfirmDialog
        visible={isAsking}
        destructive
        loading={mutation.isPending}
        error={mutation.error}
        onConfirm={handleConfirm}
        onCancel={handleClose}
        {...dialogProps}
      />
    </>
  );
};

export default ConfirmedAction;
