import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { EMPTY_LOGS } from '../../dev/fakes/ringSimulator/lifelikeLogs';
import { createSimulatedColmiRing } from '../../dev/fakes/ringSimulator/simulatedColmiRing';
import { createSimulatedTransport } from '../../dev/fakes/ringSimulator/simulatedTransport';
import { createRingService } from '../../src/services/ring/RingService';
import { createRecordingHttp } from './createRecordingHttp';

export const USER_ID = 'patient-1';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Parses a ring clock reading such as "2027-01-10T08:00". */
export const parseWallTime = text => Date.parse(`${text}Z`);

export const setPhoneUtcOffset = hours =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);

/** Returns a log getter for `valuesByTime`, which maps ring clock readings to values and may grow later. */
export const createLog = valuesByTime => wallTime =>
  Object.entries(valuesByTime).find(
    ([text]) => parseWallTime(text) === wallTime,
  )?.[1] ?? 0;

/** Advances the fake timers until `promise` settles. */
export const runUntilSettled = async promise => {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return promise;
};

export const createTestRing = (logs, name = 'R02_4C1A') =>
  createSimulatedColmiRing({ bleId: `ble-${name}`, name, rssi: -50, logs });

/** Builds the real RingService on a simulated Colmi ring with fake timers, signed in and not yet paired. */
export const createRingFixture = ({
  now = '2027-01-10T12:02Z',
  utcOffsetHours = 0,
  logs: logOverrides,
} = {}) => {
  jest.useFakeTimers({ now: new Date(now) });
  setPhoneUtcOffset(utcOffsetHours);
  const logs = { ...EMPTY_LOGS, ...logOverrides };
  const ring = createTestRing(logs);
  const bluetooth = createSimulatedTransport([ring]);
  const adapters = createFakeAdapters({ bluetooth });
  const http = createRecordingHttp();
  const service = createRingService({
    adapters,
    http,
    onServerChange: () => {},
  });
  service.setAccount(USER_ID);

  const syncRing = () => runUntilSettled(service.sync());

  return {
    adapters,
    bluetooth,
    http,
    logs,
    ring,
    service,
    sync: syncRing,
    pair: async (peripheral = ring) => {
      await runUntilSettled(service.pair(peripheral.advertisement));
      await syncRing();
    },
    syncAt: time => {
      jest.setSystemTime(new Date(time));
      return syncRing();
    },
    /** Returns the uploaded readings of `kind` as [startAt to the minute, value]. */
    listUploaded: kind =>
      http
        .listReadings(kind)
        .map(({ startAt, value }) => [`${startAt.slice(0, 16)}Z`, value]),
    /** Passes the replies to requests that start with `prefix` through `transform(packets)`. */
    interceptReplies: (prefix, transform) => {
      ring.firmware.transformReply = (request, packets) =>
        prefix.every((byte, index) => request[index] === byte)
          ? transform(packets)
          : packets;
    },
  };
};
