import { StyleSheet } from 'react-native';
import {
  NOTHING_RECORDED_NOTICE,
  NOTIFICATIONS_OFF_NOTICE,
  RING_STATUSES,
} from '../../content/ring';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useRingState } from '../../hooks/useRing';
import { isBatteryLow } from '../../services/ring/lowBattery';
import { colors, spacing } from '../../theme';
import { Card, ListRow } from '../common';

// A ring leaves range and comes back all day, so a short absence is not reported.
const TRANSIENT_STATUSES = ['outOfRange', 'syncFailed'];
const TRANSIENT_GRACE_MS = 60 * 60_000;

const findRingNotice = (ringState, now) => {
  const { status, battery, lastSyncAt, hasRecordedNothing } = ringState;
  const isTransient =
    TRANSIENT_STATUSES.includes(status) &&
    now - Date.parse(lastSyncAt) < TRANSIENT_GRACE_MS;
  if (RING_STATUSES[status]?.title && !isTransient) {
    return RING_STATUSES[status];
  }
  if (isBatteryLow(battery)) {
    return {
      icon: 'battery-alert-variant-outline',
      title: 'Charge your ring',
      message: `Its battery is at ${battery.percent}%.`,
    };
  }
  return hasRecordedNothing && !battery?.isCharging
    ? NOTHING_RECORDED_NOTICE
    : null;
};

const NoticeCard = ({ notice, onPress }) => (
  <Card status="warning" style={styles.card}>
    <ListRow
      icon={notice.icon}
      tone="accent"
      title={notice.title}
      titleColor={colors.accentText}
      subtitle={notice.message}
      onPress={onPress}
    />
  </Card>
);

/** What keeps readings or alerts from arriving: the ring's main problem, and disabled notifications. */
const RingNotices = () => {
  const openRoute = useOpenRoute();
  const ringState = useRingState();
  const { permission, enable } = useNotificationPermission();
  const ringNotice = findRingNotice(ringState, useNow());
  const ringRoute = ringNotice?.needsPairingScreen ? 'RingPairing' : 'Devices';
  const areNotificationsOff =
    permission === 'denied' ||
    (permission === 'undetermined' && ringState.device !== null);

  return (
    <>
      {ringNotice && (
        <NoticeCard notice={ringNotice} onPress={() => openRoute(ringRoute)} />
      )}
      {areNotificationsOff && (
        <NoticeCard notice={NOTIFICATIONS_OFF_NOTICE} onPress={enable} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
});

export default RingNotices;
