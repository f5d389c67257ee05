import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { StatusPill } from '../common';

const SUMMARIZED = {
  label: 'Summary ready',
  icon: 'check-circle',
  tone: 'primary',
};
const WAITING = {
  label: 'Summary to come',
  icon: 'clock-outline',
  tone: 'accent',
};

const RecordStatus = ({ record }) => (
  <StatusPill
    {...(record.staffSummary ? SUMMARIZED : WAITING)}
    style={styles.pill}
  />
);

const styles = StyleSheet.create({ pill: { marginTop: spacing.xs } });

export default RecordStatus;
