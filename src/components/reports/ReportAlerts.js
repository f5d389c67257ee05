import { ALERT_KINDS, formatAlertSummary } from '../../content/alerts';
import { useNow } from '../../hooks/useNow';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { ListRow, RowGroup } from '../common';

const MAX_ROW_COUNT = 5;

/** The alerts of a report's period. */
const ReportAlerts = ({ report, ownerId }) => {
  const openRoute = useOpenRoute();
  const context = { timeZone: report.timeZone, now: useNow() };
  const { alerts, hasEnoughData, period } = report;
  return (
    <RowGroup>
      {alerts.slice(0, MAX_ROW_COUNT).map(alert => (
        <ListRow
          key={`${alert.alertId} ${alert.at}`}
          icon={ALERT_KINDS[alert.kind].icon}
          tone="danger"
          title={ALERT_KINDS[alert.kind].title}
          subtitle={formatAlertSummary(alert, context)}
          onPress={() =>
            openRoute('AlertDetail', { alertId: alert.alertId, ownerId })
          }
        />
      ))}
      {alerts.length > MAX_ROW_COUNT && (
        <ListRow
          icon="bell-outline"
          tone="neutral"
          title={`${alerts.length - MAX_ROW_COUNT} more that ${period}`}
          onPress={() => openRoute('Alerts', { ownerId })}
        />
      )}
      {/* Without enough data, an absence of alerts would be false reassurance. */}
      {alerts.length === 0 && hasEnoughData && (
        <ListRow icon="check-circle" title={`No alerts that ${period}`} />
      )}
    </RowGroup>
  );
};

export default ReportAlerts;
