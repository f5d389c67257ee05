import { useOpenRoute } from '../../hooks/useOpenRoute';
import { Button, Notice } from '../common';

/** Shown after a delivery whose prescription is worded differently from the previous one. */
const ReviewNotice = ({ medication }) => {
  const openRoute = useOpenRoute();
  return (
    <Notice
      tone="danger"
      title={`New instructions for ${medication.name}`}
      message={`${medication.doctorName} wrote: “${medication.instructions}” Please check that your times and amounts still match.`}
    >
      <Button
        compact
        variant="dangerOutline"
        label="Check times and amounts"
        onPress={() =>
          openRoute('MedicationForm', { medicationId: medication.id })
        }
      />
    </Notice>
  );
};

export default ReviewNotice;
