import { useState } from 'react';
import { useLeaveSharedPatient } from '../../hooks/useFamily';
import { Button, ConfirmDialog } from '../common';

/** After it succeeds, the dashboard turns into its "access ended" state. */
const StopFollowingButton = ({ ownerId, firstName }) => {
  const leave = useLeaveSharedPatient();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        label={`Stop following ${firstName}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={`Stop following ${firstName}?`}
        message={`You will no longer see ${firstName}’s health or be told of alerts. We will let ${firstName} know.`}
        confirmLabel="Stop following"
        cancelLabel="Keep following"
        loading={leave.isPending}
        error={leave.error}
        onConfirm={() => leave.mutate(ownerId)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default StopFollowingButton;
