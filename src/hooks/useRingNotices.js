import {
  NOTHING_RECORDED_NOTICE,
  NOTIFICATIONS_OFF_NOTICE,
  RING_STATUSES,
} from '../content/ring';
import { isBatteryLow } from '../services/ring/lowBattery';
import { HOUR_MS } from '../utils/timeUnits';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useOpenRoute } from './useOpenRoute';
import { useRingState } from './useRing';

// A ring leaves range and comes back all day, so a short absence is not reported.
const TRANSIENT_STATUSES = ['outOfRange', 'syncFailed'];
const TRANSIENT_GRACE_MS = HOUR_MS;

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

/**
 * Returns what keeps readings or alerts from arriving: the ring's main problem, then disabled notifications.
 * @returns {{icon: string, title: string, message: string, onPress: () => void}[]}
 */
export const useRingNotices = () => {
  const openRoute = useOpenRoute();
  const ringState = useRingState();
  const { permission, enable } = useNotificationPermission();
  const ringNotice = findRingNotice(ringState, useNow());
  const ringRoute = ringNotice?.needsPairingScreen ? 'RingPairing' : 'Devices';
  const areNotificationsOff =
    permission === 'denied' ||
    (permission === 'undetermined' && ringState.device !== null);

  return [
    ringNotice && { ...ringNotice, onPress: () => openRoute(ringRoute) },
    areNotificationsOff && { ...NOTIFICATIONS_OFF_NOTICE, onPress: enable },
  ].filter(Boolean);
};
