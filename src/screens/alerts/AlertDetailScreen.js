import {
  AcknowledgeButton,
  AskManagerButton,
} from '../../components/alerts/AlertActions';
import AlertResponses from '../../components/alerts/AlertResponses';
import AlertSummaryCard from '../../components/alerts/AlertSummaryCard';
import TimeZoneNote from '../../components/alerts/TimeZoneNote';
import {
  Button,
  callPhone,
  Card,
  Disclaimer,
  EmergencyCallButton,
  QueryState,
  Screen,
  Skeleton,
} from '../../components/common';
import { ALERT_KINDS, getSpokenAlert } from '../../content/alerts';
import { SAFETY_STEPS } from '../../content/measurementSafety';
import { useAlert, useMarkAlertSeen } from '../../hooks/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDisplay } from '../../theme';
import { withPatientContext } from '../vitals/withPatientContext';

const SKELETON = (
  <Card>
    <Skeleton width="40%" height={24} />
    <Skeleton width="85%" height={28} />
    <Skeleton />
    <Skeleton height={140} />
  </Card>
);

/** Returns the patient's buttons as `{leading, inline, footer}`, with the emergency call kept in view. */
const usePatientButtons = (alertId, alert) => {
  const { isLarge, isShort, isSmallPhone } = useDisplay();
  const isOnline = useIsOnline();
  const emergencyCall = (
    <EmergencyCallButton
      prompt={alert && ALERT_KINDS[alert.kind].emergencyPrompt}
    />
  );
  const askManager = <AskManagerButton alertId={alertId} />;
  const acknowledge = alert?.state === 'open' && (
    <AcknowledgeButton alertId={alertId} />
  );
  if (alert?.withdrawnAt) {
    return { inline: emergencyCall, footer: askManager };
  }
  // The footer of a short screen scrolls with the content.
  if (isShort) {
    return { leading: emergencyCall, inline: askManager, footer: acknowledge };
  }
  // Each of these would push an inline call button off the screen.
  const hasSafetySteps = alert?.kind in SAFETY_STEPS;
  const isCallInFooter = isLarge || isSmallPhone || !isOnline || hasSafetySteps;
  return {
    inline: isCallInFooter ? askManager : emergencyCall,
    footer: (
      <>
        {acknowledge}
        {isCallInFooter ? emergencyCall : askManager}
      </>
    ),
  };
};

/** One alert. With `ownerId` it is read-only, and offers to call the patient. */
const AlertDetailScreen = ({ route, context }) => {
  const { alertId, ownerId } = route.params;
  const query = useAlert(alertId, ownerId);
  const alert = query.data;
  useMarkAlertSeen(alert, ownerId);

  const patientButtons = usePatientButtons(alertId, alert);
  const callPatient = (
    <Button
      icon="phone"
      label={`Call ${context.patientName}`}
      onPress={() => callPhone(context.patientPhone)}
    />
  );
  const buttons = ownerId ? { footer: callPatient } : patientButtons;

  return (
    <Screen
      title="Alert"
      readAloudText={alert && getSpokenAlert(alert, context)}
      offlineMessage={
        ownerId || alert?.state !== 'open'
          ? 'You can still call.'
          : 'You can call now, and acknowledge once you’re back online.'
      }
      onRefresh={query.refetch}
      footer={buttons.footer}
    >
      {buttons.leading}
      <QueryState
        query={query}
        skeleton={SKELETON}
        errorTitle="We couldn’t load this alert"
      >
        {() => (
          <>
            <AlertSummaryCard alert={alert} context={context} />
            <AlertResponses alert={alert} context={context} />
          </>
        )}
      </QueryState>
      {buttons.inline}
      <TimeZoneNote context={context} />
      <Disclaimer compact />
    </Screen>
  );
};

export default withPatientContext(AlertDetailScreen);
