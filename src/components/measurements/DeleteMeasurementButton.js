import { useState } from 'react';
import { getAlertKind } from '../../content/measurementSafety';
import { formatMeasurement } from '../../content/measures';
import { Button, ConfirmDialog } from '../common';

const DeleteMeasurementButton = ({ measurement, onDelete }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const alertNote = getAlertKind(measurement)
    ? ' Its alert will be withdrawn, and your health manager will see that you deleted it.'
    : '';

  const handleConfirm = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete-outline"
        label="Delete this reading"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={`Delete ${formatMeasurement(measurement)}?`}
        message={`It will be removed from your charts and reports.${alertNote}`}
        confirmLabel="Delete"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteMeasurementButton;
