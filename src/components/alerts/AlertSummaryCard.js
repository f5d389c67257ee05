import {
  describeAlert,
  formatAlertHeadline,
  getAlertStatus,
} from '../../content/alerts';
import { colors, useDisplay } from '../../theme';
import { AppText, Card, StatusPill } from '../common';
import AlertChart from './AlertChart';

/** What was measured and when, with the chart once the detail has loaded. */
const AlertSummaryCard = ({ alert, context }) => {
  const { isLarge } = useDisplay();
  return (
    <Card>
      <StatusPill {...getAlertStatus(alert)} />
      <AppText
        role="heading"
        variant={isLarge ? 'heading' : 'headline'}
        color={alert.state === 'open' ? colors.danger : colors.text}
      >
        {formatAlertHeadline(alert, context)}
      </AppText>
      <AppText color={colors.textSecondary}>
        {describeAlert(alert, context)}
      </AppText>
      {alert.points?.length > 0 && (
        <AlertChart alert={alert} context={context} />
      )}
    </Card>
  );
};

export default AlertSummaryCard;
