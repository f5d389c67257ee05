import { StyleSheet } from 'react-native';
import { ALERT_KINDS } from '../../content/alerts';
import {
  describeSleep,
  describeValue,
  formatMeasurementTime,
  formatStatus,
  getSleepStatus,
  getTodaysSleep,
  getValueStatus,
  LATEST_METRICS,
} from '../../content/latestVitals';
import { radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { AppText, Card } from '../common';
import IconLabel from './IconLabel';
import MetricValue from './MetricValue';
import { findTileAlert } from './tileAlerts';

const CARD_STATUSES = {
  primary: 'selected',
  danger: 'danger',
  accent: 'warning',
  neutral: 'warning',
};

const SLEEP_METRIC = {
  title: 'Sleep last night',
  icon: 'weather-night',
  tone: 'sleep',
};

const Tile = ({ metric, value, note, status, label, onPress }) => (
  <Card
    testID="home-tile"
    aria-label={label}
    status={CARD_STATUSES[status.tone]}
    onPress={onPress}
    style={styles.tile}
  >
    <IconLabel
      icon={metric.icon}
      iconSize={24}
      tone={metric.tone}
      text={metric.title}
      variant="label"
    />
    <AppText>
      <MetricValue text={value} isMuted={status.tone === 'neutral'} />
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </AppText>
    <IconLabel
      icon={status.icon}
      tone={status.tone}
      text={formatStatus(status, ', ')}
      variant="caption"
    />
  </Card>
);

const ValueTile = ({ kind, latest, alert, context, onPress }) => {
  const metric = LATEST_METRICS[kind];
  const alertStatus = alert && {
    label: `Was ${ALERT_KINDS[alert.kind].level} ${formatMeasurementTime(alert.at, context)}`,
    icon: 'alert',
    tone: 'danger',
  };
  const description = describeValue(kind, latest, context);
  return (
    <Tile
      metric={metric}
      value={latest && `${Math.round(latest.value)} ${metric.unit}`}
      note={alert && latest && formatMeasurementTime(latest.at, context)}
      status={alertStatus ?? getValueStatus(latest, context)}
      label={alert ? `${description} ${alertStatus.label}.` : description}
      onPress={onPress}
    />
  );
};

/** Large mode's three tiles. A tile with an open alert shows it, and opens it when pressed. */
const LargeTiles = ({ vitals, openAlerts, context, onOpen, onOpenAlert }) => {
  const night = getTodaysSleep(vitals.lastNight, context);
  const sleepStatus = getSleepStatus(night, vitals.usualSleep, context);
  return (
    <>
      {['hr', 'spo2'].map(kind => {
        const alert = findTileAlert(openAlerts, kind);
        return (
          <ValueTile
            key={kind}
            kind={kind}
            latest={vitals[kind]}
            alert={alert}
            context={context}
            onPress={() => (alert ? onOpenAlert(alert) : onOpen(kind))}
          />
        );
      })}
      <Tile
        metric={SLEEP_METRIC}
        value={night && formatDuration(night.minutesAsleep)}
        status={sleepStatus}
        label={
          night
            ? `${describeSleep(night)} ${sleepStatus.label}.`
            : describeSleep(night)
        }
        onPress={() => onOpen('sleep')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.tile,
  },
});

export default LargeTiles;
