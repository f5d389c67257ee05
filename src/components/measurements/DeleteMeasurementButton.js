import { useState } from 'react';
import { getAlertKind } from '../../content/measurementSafety';
import { formatMeasurement } from '../../content/measures';
import { useDeleteMeasurement } from '../../hooks/useMeasurements';
import { Button, ConfirmDialog } from '../common';

const DeleteMeasurementButton = ({ measurement, onDeleted }) => {
  const deletion = useDeleteMeasurement();
  const [isConfirming, setIsConfirming] = useState(false);
  const alertNote = getAlertKind(measurement)
    ? ' Its alert stays until your health manager has looked at it.'
    : '';

  const handleCancel = () => {
    setIsConfirming(false);
    deletion.reset();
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
        visible={isConfirming && !deletion.isSuccess}
        title={`Delete ${formatMeasurement(measurement)}?`}
        message={`It will be removed from your charts and reports.${alertNote}`}
        confirmLabel="Delete"
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate(measurement.id, { onSuccess: onDeleted })
        }
        onCancel={handleCancel}
      />
    </>
  );
};

export default DeleteMeasurementButton;
