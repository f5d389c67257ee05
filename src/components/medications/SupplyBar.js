import { formatDaysLeft } from '../../content/medications';
import { colors } from '../../theme';
import { getDaysLeft, isRunningLow } from '../../utils/doses';
import { ProgressBar } from '../common';

const FULL_BAR_DAY_COUNT = 30;

const SupplyBar = ({ medication, now }) => (
  <ProgressBar
    progress={getDaysLeft(medication, now) / FULL_BAR_DAY_COUNT}
    label={`${medication.name}: ${formatDaysLeft(medication, now)}`}
    color={isRunningLow(medication, now) ? colors.accentDark : colors.primary}
    trackColor={colors.divider}
  />
);

export default SupplyBar;
