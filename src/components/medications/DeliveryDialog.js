import { Button, ConfirmDialog } from '../common';

/** Asks whether a supply count includes a shipped order. `onAnswer` takes a boolean. */
const DeliveryDialog = ({ visible, loading, onAnswer, onCancel }) => (
  <ConfirmDialog
    visible={visible}
    title="Did you count your new order?"
    message="An order of this medicine is on its way to you. We ask so that it isn’t counted twice."
    confirmLabel="Yes, it has arrived"
    cancelLabel="Go back"
    loading={loading}
    onConfirm={() => onAnswer(true)}
    onCancel={onCancel}
    extraAction={
      <Button
        variant="outline"
        label="No, add it when it comes"
        disabled={loading}
        onPress={() => onAnswer(false)}
      />
    }
  />
);

export default DeliveryDialog;
