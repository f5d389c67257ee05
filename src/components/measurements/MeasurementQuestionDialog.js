import { formatMeasurement } from '../../content/measures';
import { Button, ConfirmDialog } from '../common';

/** Asks about the `problem` of `measurement`. `onAnswer` receives the fields to change. */
const MeasurementQuestionDialog = ({
  measurement,
  problem: { message, suggestion, canConfirm },
  onAnswer,
  onCancel,
}) => (
  <ConfirmDialog
    visible
    title="Please check this reading"
    message={message}
    confirmLabel={`Yes, save ${formatMeasurement({ ...measurement, ...suggestion })}`}
    cancelLabel="Let me change it"
    onConfirm={() => onAnswer(suggestion)}
    onCancel={onCancel}
    extraAction={
      canConfirm && (
        <Button
          variant="dangerOutline"
          label={`No, it is ${formatMeasurement(measurement)}`}
          onPress={() => onAnswer({ isConfirmed: true })}
        />
      )
    }
  />
);

export default MeasurementQuestionDialog;
