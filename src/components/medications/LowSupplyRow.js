import { DOSE_UNITS, formatRunOut } from '../../content/medications';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import ActionRow, { actionStyles } from './ActionRow';
import { hasLongWord } from './MedicineNameRow';
import RenewButton from './RenewButton';

const LowSupplyRow = ({ medication, now }) => {
  const openRoute = useOpenRoute();
  return (
    <ActionRow
      icon={DOSE_UNITS[medication.unit].icon}
      tone="heartRate"
      title={medication.name}
      subtitle={formatRunOut(medication, now)}
      {...(hasLongWord(medication.name) && { showChevron: false })}
      onPress={() =>
        openRoute('MedicationDetail', { medicationId: medication.id })
      }
    >
      <RenewButton
        compact
        medication={medication}
        style={actionStyles.button}
      />
    </ActionRow>
  );
};

export default LowSupplyRow;
