import { useOpenRoute } from '../../hooks/useOpenRoute';
import { Button, Notice } from '../common';
import ReviewNotice from './ReviewNotice';

const RevocationNotice = ({ medication }) => {
  const openRoute = useOpenRoute();
  return (
    <Notice
      tone="danger"
      title={`${medication.doctorName} has withdrawn the prescription for ${medication.name}`}
      message="Please ask the doctor whether you should keep taking it. We have not changed your reminders."
    >
      <Button
        compact
        variant="dangerOutline"
        label="See my consultations"
        onPress={() => openRoute('Consultations')}
      />
    </Notice>
  );
};

/** What the patient must check about `medication`. Revoked instructions are not offered for review. */
const MedicationNotices = ({ medication }) =>
  medication.isPrescriptionRevoked ? (
    <RevocationNotice medication={medication} />
  ) : (
    medication.needsReview && <ReviewNotice medication={medication} />
  );

export default MedicationNotices;
