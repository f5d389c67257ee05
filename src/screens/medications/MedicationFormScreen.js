import { Screen } from '../../components/common';
import { useDosePlan, useMedicationDrafts } from '../../hooks/useMedications';
import { findCurrentMedication } from '../../utils/doses';
import MedicationForm from './MedicationForm';
import MedicationQueryState from './MedicationQueryState';

/** Edits `medicationId`; adds `drugId` from `orderId` or `prescriptionId`; without params, adds by hand. */
const MedicationFormScreen = ({ route }) => {
  const { medicationId, orderId, prescriptionId, drugId } = route.params ?? {};
  const planQuery = useDosePlan();
  const draftsQuery = useMedicationDrafts({ orderId, prescriptionId });
  const medication = findCurrentMedication(planQuery.data, medicationId);
  const draft = draftsQuery.data?.find(item => item.drugId === drugId);
  const title = medicationId ? 'Edit medicine' : 'Add a medicine';

  if ((medicationId && !medication) || (drugId && !draft)) {
    return (
      <Screen title={title}>
        <MedicationQueryState query={medicationId ? planQuery : draftsQuery} />
      </Screen>
    );
  }
  return (
    <MedicationForm
      key={medicationId ?? drugId}
      title={title}
      medication={medication}
      draft={draft}
    />
  );
};

export default MedicationFormScreen;
