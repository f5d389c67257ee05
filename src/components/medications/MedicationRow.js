import { StyleSheet } from 'react-native';
import {
  DOSE_UNITS,
  formatDaysLeft,
  formatSchedule,
} from '../../content/medications';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { spacing } from '../../theme';
import { AppText, StatusPill } from '../common';
import MedicineNameRow from './MedicineNameRow';

const MedicationRow = ({ medication, now }) => {
  const openRoute = useOpenRoute();
  const isPaused = medication.state === 'paused';
  return (
    <MedicineNameRow
      icon={DOSE_UNITS[medication.unit].icon}
      tone={isPaused ? 'neutral' : 'primary'}
      title={medication.name}
      subtitle={formatSchedule(medication)}
      onPress={() =>
        openRoute('MedicationDetail', { medicationId: medication.id })
      }
    >
      {medication.runsOutOn && (
        <AppText variant="caption">{formatDaysLeft(medication, now)}</AppText>
      )}
      {medication.isPrescriptionRevoked && (
        <StatusPill
          label="Prescription withdrawn"
          icon="alert"
          tone="danger"
          style={styles.pill}
        />
      )}
      {isPaused && (
        <StatusPill
          label="Paused"
          icon="pause"
          tone="accent"
          style={styles.pill}
        />
      )}
    </MedicineNameRow>
  );
};

const styles = StyleSheet.create({ pill: { marginTop: spacing.xs } });

export default MedicationRow;
