import { formatMeasurement } from '../../content/measures';
import { Button, ConfirmDialog } from '../common';

/**
 * Asks about a probable mistake. `question` is the server's error and `request` the body that it
 * refused; `onAnswer` receives the fields to resend.
 */
const MeasurementQuestionDialog = ({
  question,
  request,
  onAnswer,
  onCancel,
}) => {
  const { suggestion, canConfirm } = question.details;
  return (
    <ConfirmDialog
      visible
      title="Please check this reading"
      message={question.message}
      confirmLabel={`Yes, save ${formatMeasurement({ ...request, ...suggestion })}`}
      cancelLabel="Let me change it"
      onConfirm={() => onAnswer(suggestion)}
      onCancel={onCancel}
    >
      {canConfirm && (
        <Button
          variant="dangerOutline"
          label={`No, it is ${formatMeasurement(request)}`}
          onPress={() => onAnswer({ isConfirmed: true })}
        />
      )}
    </ConfirmDialog>
  );
};

export default MeasurementQuestionDialog;
