import { HOUR_MS, MINUTE_MS } from '../../../src/utils/timeUnits';
import { EMPTY_LOGS, LIFELIKE_LOGS } from './lifelikeLogs';

const LOW_SPO2_PERCENT = 88;
const EPISODE_MS = 11 * MINUTE_MS;
// Just within what the app and the server accept from a ring whose clock runs fast.
const CLOCK_LEAD_MS = 10 * MINUTE_MS - 1000;

const createLowSpo2Logs = startedAt => ({
  ...LIFELIKE_LOGS,
  getSpo2: (wallTime, ringNow) =>
    wallTime > startedAt - HOUR_MS && wallTime <= ringNow
      ? LOW_SPO2_PERCENT
      : LIFELIKE_LOGS.getSpo2(wallTime, ringNow),
  measureSpo2: () => LOW_SPO2_PERCENT,
});

// An alert needs ten minutes of readings, and earlier slots have already been uploaded. So the
// ring logs once a minute, and the episode's first ten minutes ahead of time.
const createHeartRateEpisodeLogs = (startedAt, bpm) => {
  const isInEpisode = (wallTime, ringNow) => {
    const leadEnd = Math.min(startedAt + EPISODE_MS, ringNow + CLOCK_LEAD_MS);
    return (
      wallTime > startedAt - 5 * MINUTE_MS &&
      wallTime <= Math.max(ringNow, leadEnd)
    );
  };

  return {
    ...LIFELIKE_LOGS,
    getSlotMinutes: () => 1,
    getSteps: () => 0,
    getHeartRate: (wallTime, ringNow) =>
      isInEpisode(wallTime, ringNow)
        ? bpm
        : LIFELIKE_LOGS.getHeartRate(wallTime, ringNow),
  };
};

export const DEFAULT_SCENARIO = {
  bluetoothState: 'on',
  devices: 'rings',
  batteryPercent: 82,
  createLogs: () => LIFELIKE_LOGS,
};

// Each scenario overrides DEFAULT_SCENARIO. `createLogs` takes the wall time of its start.
export const SCENARIOS = {
  normal: {
    label: 'Normal',
    hint: 'Heart rate 72, with three days of history.',
  },
  lowSpo2: {
    label: 'Low SpO₂',
    hint: 'Logs 88%. The app measures twice more, which raises the alert.',
    createLogs: createLowSpo2Logs,
  },
  highHeartRate: {
    label: 'High heart rate',
    hint: '134 bpm. The next ten minutes are logged ahead, so the alert comes at this sync or the next, and other heart rates follow only after them.',
    createLogs: startedAt => createHeartRateEpisodeLogs(startedAt, 134),
  },
  lowHeartRate: {
    label: 'Low heart rate',
    hint: '41 bpm, logged ahead like the high heart rate.',
    createLogs: startedAt => createHeartRateEpisodeLogs(startedAt, 41),
  },
  notWorn: {
    label: 'Records nothing',
    hint: 'Empty logs. Pair a ring for the first time to see the notice.',
    createLogs: () => EMPTY_LOGS,
  },
  lowBattery: {
    label: 'Low battery',
    hint: '12%, with one notification.',
    batteryPercent: 12,
  },
  outOfRange: {
    label: 'Out of range',
    hint: 'Choose Normal to see the ring reconnect by itself.',
    devices: 'none',
  },
  noRingFound: {
    label: 'No ring found',
    hint: 'A scan finds only headphones.',
    devices: 'headphones',
  },
  bluetoothOff: {
    label: 'Bluetooth off',
    hint: 'Choose Normal to turn it back on.',
    bluetoothState: 'off',
  },
  unsupportedRing: {
    label: 'Unsupported ring',
    hint: 'A scan finds an R11, which uses another protocol.',
    devices: 'unsupportedRing',
  },
  oximeter: {
    label: 'Standard oximeter',
    hint: 'A scan also finds an oximeter, which gives one reading a minute.',
    devices: 'oximeter',
  },
};
