import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, ConfirmDialog, showErrorToast } from '../common';

/** A button that runs `mutation` after a confirmation. Other props go to `ConfirmDialog`. */
const ConfirmedAction = ({ label, variant, mutation, ...dialogProps }) => {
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
        variant={variant}
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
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
