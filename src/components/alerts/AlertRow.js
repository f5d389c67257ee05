import { StyleSheet } from 'react-native';
import {
  ALERT_KINDS,
  formatAlertSummary,
  formatAlertTitle,
  getAlertStatus,
} from '../../content/alerts';
import { spacing } from '../../theme';
import { ListRow, StatusPill } from '../common';

const AlertRow = ({ alert, context, onPress }) => (
  <ListRow
    icon={ALERT_KINDS[alert.kind].icon}
    tone={alert.state === 'open' ? 'danger' : 'neutral'}
    title={formatAlertTitle(alert, context)}
    subtitle={formatAlertSummary(alert, context)}
    onPress={onPress}
  >
    <StatusPill {...getAlertStatus(alert)} style={styles.status} />
  </ListRow>
);

const styles = StyleSheet.create({ status: { marginTop: spacing.xs } });

export default AlertRow;
