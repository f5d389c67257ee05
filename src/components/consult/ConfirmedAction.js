import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, ConfirmDialog } from '../common';

/** A button that runs `mutation` after a confirmation. Other props go to `ConfirmDialog`. */
const ConfirmedAction = ({ label, variant, mutation, ...dialogProps }) => {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);

  const handleClose = () => {
    setIsAsking(false);
    mutation.reset();
  };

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
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleClose })}
        onCancel={handleClose}
        {...dialogProps}
      />
    </>
  );
};

export default ConfirmedAction;
