import { useDispatch } from 'react-redux';
import { formatDoseTime } from '../../content/medications';
import { useRefusedDoseRecords } from '../../hooks/useMedications';
import { useServices } from '../../hooks/useServices';
import { refusalsCleared } from '../../store/doseRecordsSlice';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Button, Notice } from '../common';

/** Names the dose records that the server refused, until the patient resends or dismisses them. */
const RefusedDosesNotice = ({ medications }) => {
  const dispatch = useDispatch();
  const { doseLog } = useServices();
  const records = useRefusedDoseRecords();
  if (records.length === 0) {
    return null;
  }

  const describeRecord = ({ medicationId, date, time }) => {
    const medication = medications.find(({ id }) => id === medicationId);
    return `${medication?.name ?? 'A stopped medicine'}, ${formatDate(date)} at ${formatDoseTime(time)}.`;
  };

  const handleResend = () => {
    dispatch(refusalsCleared({ shouldResend: true }));
    doseLog.flush();
  };

  return (
    <Notice
      tone="danger"
      role="alert"
      title={`We couldn’t save ${formatCount(records.length, 'dose')} to your account`}
      message={[
        ...records.map(describeRecord),
        'Your answer stays on this phone, but your care team can’t see it. Check that your phone’s date is right.',
      ].join('\n')}
    >
      <Button
        compact
        variant="dangerOutline"
        label="Try again"
        onPress={handleResend}
      />
      <Button
        compact
        variant="dangerText"
        label="Hide this"
        onPress={() => dispatch(refusalsCleared({ shouldResend: false }))}
      />
    </Notice>
  );
};

export default RefusedDosesNotice;
