import AlertResponses from '../../components/alerts/AlertResponses';
import AlertSummaryCard from '../../components/alerts/AlertSummaryCard';
import PatientContext from '../../components/alerts/PatientContext';
import TimeZoneNote from '../../components/alerts/TimeZoneNote';
import {
  Button,
  callPhone,
  Card,
  Disclaimer,
  EmergencyCallButton,
  QueryState,
  Screen,
  showErrorToast,
  Skeleton,
} from '../../components/common';
import {
  ALERT_KINDS,
  describeAlert,
  formatAlertHeadline,
} from '../../content/alerts';
import {
  useAcknowledgeAlert,
  useAlert,
  useMarkAlertSeen,
} from '../../hooks/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenRoute } from '../../hooks/useOpenRoute';

const SKELETON = (
  <Card>
    <Skeleton width="40%" height={24} />
    <Skeleton width="85%" height={28} />
    <Skeleton />
    <Skeleton height={140} />
  </Card>
);

const PatientActions = ({ alert }) => {
  const acknowledgement = useAcknowledgeAlert(alert.id);
  const isOnline = useIsOnline();
  const openRoute = useOpenRoute();
  return (
    <>
      {alert.state === 'open' && (
        <Button
          icon="check"
          label="Acknowledge"
          disabled={!isOnline}
          loading={acknowledgement.isPending}
          onPress={() =>
            acknowledgement.mutate(undefined, { onError: showErrorToast })
          }
        />
      )}
      <Button
        variant="outline"
        icon="message-outline"
        label="Ask manager"
        onPress={() =>
          openRoute('Care', { section: 'chat', alertId: alert.id })
        }
      />
    </>
  );
};

const AlertDetail = ({ alertId, ownerId, context }) => {
  const query = useAlert(alertId, ownerId);
  const alert = query.data;
  useMarkAlertSeen(alert, ownerId);

  const footer = ownerId ? (
    <Button
      icon="phone"
      label={`Call ${context.patientName}`}
      onPress={() => callPhone(context.patientPhone)}
    />
  ) : (
    alert && <PatientActions alert={alert} />
  );

  return (
    <Screen
      title="Alert"
      readAloudText={
        alert &&
        `${formatAlertHeadline(alert, context)}. ${describeAlert(alert, context)}`
      }
      offlineMessage={
        ownerId || alert?.state !== 'open'
          ? 'You can still call.'
          : 'You can still call, but not acknowledge.'
      }
      onRefresh={query.refetch}
      footer={footer}
    >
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
      {!ownerId && (
        <EmergencyCallButton
          prompt={alert && ALERT_KINDS[alert.kind].emergencyPrompt}
        />
      )}
      <TimeZoneNote context={context} />
      <Disclaimer compact />
    </Screen>
  );
};

/** One alert. With `ownerId` it is read-only, and offers to call the patient. */
const AlertDetailScreen = ({ route }) => {
  const { alertId, ownerId } = route.params;
  return (
    <PatientContext ownerId={ownerId} title="Alert">
      {context => (
        <AlertDetail alertId={alertId} ownerId={ownerId} context={context} />
      )}
    </PatientContext>
  );
};

export default AlertDetailScreen;
