import { StyleSheet, View } from 'react-native';
import {
  ALERT_KINDS,
  formatAlertSummary,
  formatCorrection,
  needsResponse,
} from '../../content/alerts';
import { formatMeasurementTime } from '../../content/latestVitals';
import { SAFETY_STEPS } from '../../content/measurementSafety';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { formatCount, getFirstName } from '../../utils/text';
import { AppText, ListRow, RowGroup } from '../common';
import SafetySteps from '../measurements/SafetySteps';

const formatSeen = (seenAt, context) =>
  seenAt ? `Seen ${formatMeasurementTime(seenAt, context)}` : 'Not seen yet';

const AdviceRow = ({ kind }) =>
  SAFETY_STEPS[kind] ? (
    <View style={styles.safetySteps}>
      <AppText variant="label" role="heading">
        What to do
      </AppText>
      <SafetySteps alertKind={kind} />
    </View>
  ) : (
    <ListRow
      icon="hand-back-right-outline"
      title={kind === 'no_data' ? 'Check your ring' : 'Check again'}
      subtitle={ALERT_KINDS[kind].advice}
    />
  );

const PatientRow = ({ alert, context }) =>
  alert.acknowledgedAt ? (
    <ListRow
      icon="check"
      title={`${context.patientName ?? 'You'} acknowledged this`}
      subtitle={`Confirmed ${formatMeasurementTime(alert.acknowledgedAt, context)}`}
    />
  ) : (
    <ListRow
      icon="account-clock-outline"
      tone="accent"
      title={`${context.patientName} has not acknowledged this`}
      subtitle={formatSeen(alert.patientSeenAt, context)}
    />
  );

const HandledRow = ({ alert, context }) => (
  <ListRow
    icon="check-decagram-outline"
    title={
      alert.handledByName ? `${alert.handledByName} handled this` : 'Resolved'
    }
    subtitle={`${alert.handledByName ? 'Health manager,' : 'Closed'} ${formatMeasurementTime(alert.handledAt, context)}`}
  />
);

const EarlierEpisodesRow = ({ alert, context }) => (
  <ListRow
    icon="history"
    tone="accent"
    title={`${formatCount(alert.earlierEpisodes.length, 'time')} before this`}
  >
    {alert.earlierEpisodes.map(episode => (
      <AppText key={episode.at} variant="caption">
        {formatAlertSummary({ ...episode, kind: alert.kind }, context)}
      </AppText>
    ))}
  </ListRow>
);

const CorrectionsRow = ({ alert, context }) => (
  <ListRow icon="swap-horizontal" tone="neutral" title="What changed">
    {alert.corrections.map(correction => (
      <AppText key={correction.correctedAt} variant="caption">
        {formatCorrection(alert.kind, correction, context)}
      </AppText>
    ))}
  </ListRow>
);

/** The patient's next step, and who has seen, acknowledged or handled the alert. */
const AlertResponses = ({ alert, context }) => {
  const { id: accountId } = useProfile();
  const openRoute = useOpenRoute();
  const isViewer = Boolean(context.patientName);
  const isHandled = alert.state === 'handled';
  const isPending = needsResponse(alert);
  const { measurementKind } = ALERT_KINDS[alert.kind];
  const otherViewers = (alert.viewers ?? []).filter(
    viewer => viewer.id !== accountId,
  );

  return (
    <RowGroup>
      {!isViewer && isPending && <AdviceRow kind={alert.kind} />}
      {!isViewer && isPending && measurementKind && (
        <ListRow
          icon="pencil-outline"
          title="Typed it wrong?"
          subtitle="Change the reading, and this alert changes too."
          onPress={() =>
            openRoute('MeasurementTrend', { kind: measurementKind })
          }
        />
      )}
      {alert.corrections?.length > 0 && (
        <CorrectionsRow alert={alert} context={context} />
      )}
      {alert.earlierEpisodes?.length > 0 && (
        <EarlierEpisodesRow alert={alert} context={context} />
      )}
      {(alert.acknowledgedAt || (isViewer && isPending)) && (
        <PatientRow alert={alert} context={context} />
      )}
      {otherViewers.map(viewer => (
        <ListRow
          key={viewer.id}
          icon="account-heart-outline"
          title={`${getFirstName(viewer.name)} has been told`}
          subtitle={formatSeen(viewer.seenAt, context)}
        />
      ))}
      {isHandled && <HandledRow alert={alert} context={context} />}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  safetySteps: { gap: spacing.sm, paddingVertical: spacing.md },
});

export default AlertResponses;
