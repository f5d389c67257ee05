import { StyleSheet } from 'react-native';
import { useMeasurementChange } from '../../hooks/useMeasurements';
import { spacing } from '../../theme';
import { StatusPill } from '../common';

const PILLS = {
  waiting: { label: 'Not sent yet', icon: 'clock-outline', tone: 'accent' },
  refused: { label: 'Couldn’t be sent', icon: 'alert-circle', tone: 'danger' },
};

/** Marks a reading that is only on this phone. */
const UnsentPill = ({ measurementId }) => {
  const pill = PILLS[useMeasurementChange(measurementId)?.status];
  return pill ? <StatusPill {...pill} style={styles.pill} /> : null;
};

const styles = StyleSheet.create({ pill: { marginTop: spacing.xs } });

export default UnsentPill;
