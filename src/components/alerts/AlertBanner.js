import { StyleSheet } from 'react-native';
import { formatAlertSummary, formatAlertTitle } from '../../content/alerts';
import { useNow } from '../../hooks/useNow';
import { colors, spacing } from '../../theme';
import { Card, IconBadge, ListRow } from '../common';

/** An open alert on Home or on a family viewer's dashboard. */
const AlertBanner = ({ alert, timeZone, onPress }) => {
  const context = { timeZone, now: useNow() };
  return (
    <Card status="danger" style={styles.card}>
      <ListRow
        leading={<IconBadge icon="alert" tone="danger" size={40} round solid />}
        title={formatAlertTitle(alert, context)}
        titleColor={colors.danger}
        subtitle={formatAlertSummary(alert, context)}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
});

export default AlertBanner;
