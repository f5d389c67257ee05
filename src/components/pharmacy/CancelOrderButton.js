import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelOrder } from '../../hooks/useOrders';
import { AppText, Button, ConfirmDialog } from '../common';

const CancelOrderButton = ({ order, refundText }) => {
  const isOnline = useIsOnline();
  const cancellation = useCancelOrder(order.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPaid = Boolean(order.paidAt);

  const closeDialog = () => {
    setIsConfirming(false);
    cancellation.reset();
  };

  // The dialog outlives `canCancel`, so that "already packed" can be read.
  return (
    <>
      {order.canCancel && (
        <Button
          variant="dangerText"
          label="Cancel this order"
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {order.canCancel && isPaid && (
        <AppText variant="caption" align="center">
          You can cancel until it is packed.
        </AppText>
      )}
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Cancel this order?"
        message={
          isPaid
            ? `Your medicines will not be sent, and you get ${refundText} back.`
            : 'Your medicines will not be sent, and you will not be charged.'
        }
        confirmLabel="Cancel the order"
        cancelLabel="Keep it"
        loading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() =>
          cancellation.mutate(undefined, { onSuccess: closeDialog })
        }
        onCancel={closeDialog}
      />
    </>
  );
};

export default CancelOrderButton;
