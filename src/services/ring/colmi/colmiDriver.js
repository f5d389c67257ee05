import { HOUR_MS } from '../../../utils/timeUnits';
import { createSpotReading, isPlausible } from '../../readings/createReading';
import { ignoreReplyError } from '../RingError';
import { getPhoneWallTime } from '../wallTime';
import { openColmiClient } from './client';
import {
  COMMAND_NOTIFY_UUID,
  COMMAND_SERVICE_UUID,
  COMMAND_WRITE_UUID,
} from './protocol';
import { INITIAL_CURSORS, createHistoryReader } from './readHistory';
import {
  compareRepeatedSlots,
  listUnsampledKinds,
  markSampled,
  readRepeatedSlots,
} from './repeatedSlots';
import {
  createRingClock,
  getRingWallTime,
  invalidateClock,
  isClockWriteDue,
  recordClockWrite,
} from './ringClock';

/** @import {RingDriver} from '../drivers' */

const MODEL_NAME_PATTERN = /^(?:COLMI )?(R\d\d)/i;
const REBRANDED_NAME_PATTERN =
  /^(VK-5098|MERLIN|Hello Ring|RING1|boAtring|TR-R02|SE(?![a-z])|EVOLVEO|GL-SR2|Blaupunkt|KSIX RING)/i;

const CLIENT_NAME = 'Ringwell';
const RECHECK_COUNT = 2;
const RECHECK_WINDOW_MS = 2 * HOUR_MS;
const NOTHING_RECORDED_AFTER_MS = 2 * HOUR_MS;

const findNewestInstant = (readings, previousInstant) =>
  readings.reduce(
    (newest, reading) => Math.max(newest, Date.parse(reading.startAt)),
    previousInstant,
  );

const isLowSpo2 = (reading, limit) =>
  reading.kind === 'spo2' && reading.value < limit && isPlausible(reading);

const openSession = async (connection, host) => {
  let state = host.driverState ?? {
    clock: createRingClock(Date.now()),
    cursors: INITIAL_CURSORS,
    repeatedSlots: null,
    lastHeartRateAt: 0,
    lastLowSpo2At: 0,
    remainingRecheckCount: 0,
  };
  let isLoggingConfirmed = false;
  let isCharging = false;

  const reportBattery = ({ percent, charging }) => {
    isCharging = charging;
    host.reportBattery({ percent, isCharging });
  };

  const handleNotification = notification => {
    if (notification.type === 'battery') {
      reportBattery(notification);
    } else if (['hr', 'spo2'].includes(notification.kind)) {
      host.requestSync();
    }
  };

  const client = await openColmiClient(connection, handleNotification);
  await client.writeClientName(CLIENT_NAME);

  const saveState = async (changes, readings = []) => {
    const nextState = { ...state, ...changes };
    await host.saveReadings(readings, nextState);
    state = nextState;
  };

  const saveLogReadings = (readings, logState) => {
    const lowReadings = readings.filter(reading =>
      isLowSpo2(reading, host.getSpo2Limit()),
    );
    const changes = {
      ...logState,
      lastHeartRateAt: findNewestInstant(
        readings.filter(reading => reading.kind === 'hr'),
        state.lastHeartRateAt,
      ),
      lastLowSpo2At: findNewestInstant(lowReadings, state.lastLowSpo2At),
      ...(lowReadings.length > 0 && { remainingRecheckCount: RECHECK_COUNT }),
    };
    return saveState(changes, readings);
  };

  const saveHistory = (
    { readings, cursors, isClockWrong, futureWallTime },
    now,
  ) =>
    isClockWrong
      ? saveState({
          clock: invalidateClock(now, futureWallTime),
          repeatedSlots: null,
        })
      : saveLogReadings(readings, { cursors });

  const syncHistory = async onProgress => {
    const now = Date.now();
    const { clock, cursors } = state;
    const reader = createHistoryReader(client, {
      clock,
      cursors,
      now,
      onProgress,
    });
    let result;
    try {
      await reader.readLogs();
    } finally {
      // The logs read before a disconnection are kept.
      result = reader.getResult();
      await saveHistory(result, now);
    }
    return result;
  };

  const syncRepeatedSlots = async () => {
    const { clock, repeatedSlots: previous } = state;
    const now = Date.now();
    const ringNow = getRingWallTime(clock, now);
    const { readings, repeatedSlots } = compareRepeatedSlots(
      previous,
      await readRepeatedSlots(client, previous, ringNow),
      { now, ringNow, utcOffsetMinutes: clock.offsets.at(-1).utcOffsetMinutes },
    );
    await saveLogReadings(readings, { repeatedSlots });
    if (repeatedSlots) {
      await measureRepeatedSlots();
    }
  };

  // A value measured on the charger is not the wearer's.
  const measureReadings = async kind => {
    const value = isCharging ? null : await client.measureValue(kind);
    return value === null || isCharging
      ? []
      : [createSpotReading(kind, value, Date.now())];
  };

  const measureRepeatedSlots = async () => {
    const now = Date.now();
    const ringNow = getRingWallTime(state.clock, now);
    for (const kind of listUnsampledKinds(state.repeatedSlots, now, ringNow)) {
      await saveLogReadings(await measureReadings(kind), {
        repeatedSlots: markSampled(state.repeatedSlots, kind, now),
      });
    }
  };

  // Returns null unless writing the clock at `now` sets it back.
  const readSlotsToRepeat = async now => {
    const start = getPhoneWallTime(now);
    const end = getRingWallTime(state.clock, now);
    if (start >= end) {
      return null;
    }
    const slots = await readRepeatedSlots(client, { start, end }, end);
    // The SpO2 log is dated in days ago, which an unverified clock can shift.
    return state.clock.setAt === null ? { ...slots, spo2: null } : slots;
  };

  const writeClock = async () => {
    const now = Date.now();
    const repeatedSlots = await readSlotsToRepeat(now);
    await client.setTime(() => getPhoneWallTime(Date.now()));
    await saveState({
      clock: recordClockWrite(state.clock, now),
      repeatedSlots,
    });
  };

  const configureRing = async hasRecordedNothing => {
    const needsSetup = !isLoggingConfirmed || hasRecordedNothing;
    const isWriteDue = needsSetup || isClockWriteDue(state.clock, Date.now());
    // A second change of offset waits until the ring has left the slots that the first one repeats.
    if (isWriteDue && !state.repeatedSlots) {
      await writeClock();
    }
    if (needsSetup) {
      isLoggingConfirmed = Boolean(
        await ignoreReplyError(client.enableLogging()),
      );
    }
  };

  // The ring logs SpO2 hourly, so three low values in its log would take two hours.
  const recheckLowSpo2 = async () => {
    while (
      state.remainingRecheckCount > 0 &&
      Date.now() - state.lastLowSpo2At <= RECHECK_WINDOW_MS &&
      !isCharging
    ) {
      const readings = await measureReadings('spo2');
      await saveState(
        { remainingRecheckCount: state.remainingRecheckCount - 1 },
        readings,
      );
    }
  };

  // The logs are read before the time is set, while their times still match the stored offset.
  const syncRing = async onProgress => {
    const battery = await ignoreReplyError(client.readBattery());
    if (battery) {
      reportBattery(battery);
    }
    const { isSleepUnavailable } = await syncHistory(onProgress);
    if (state.repeatedSlots) {
      await syncRepeatedSlots();
    }
    const hasRecordedNothing =
      Date.now() - state.lastHeartRateAt > NOTHING_RECORDED_AFTER_MS;
    await configureRing(hasRecordedNothing);
    await recheckLowSpo2();
    return { hasRecordedNothing, isSleepUnavailable };
  };

  return { sync: syncRing };
};

/** @type {RingDriver} */
export const colmiDriver = {
  serviceUuids: [COMMAND_SERVICE_UUID],
  // These rings do not reliably advertise their service, so the name identifies them.
  matchesPeripheral: ({ name }) =>
    name !== null &&
    (MODEL_NAME_PATTERN.test(name) || REBRANDED_NAME_PATTERN.test(name)),
  supportsConnection: connection =>
    connection.hasCharacteristic(COMMAND_WRITE_UUID) &&
    connection.hasCharacteristic(COMMAND_NOTIFY_UUID),
  async readModel(connection, name) {
    const model = name?.match(MODEL_NAME_PATTERN)?.[1];
    return model ? `Colmi ${model.toUpperCase()}` : 'Smart ring';
  },
  openSession,
};
