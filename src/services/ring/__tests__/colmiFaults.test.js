import { LIFELIKE_LOGS } from '../../../../dev/fakes/ringSimulator/lifelikeLogs';
import {
  createLog,
  createRingFixture,
  createTestRing,
} from '../../../../test/ring/createRingFixture';
import { encodePacket } from '../colmi/framing';
import { BIG_DATA_TYPE, COMMAND, ERROR_FLAG } from '../colmi/protocol';

const SLEEP_REQUEST = [0xbc, BIG_DATA_TYPE.sleep];
const EXPECTED_HEART_RATE = [
  ['2027-01-10T02:00Z', 58],
  ['2027-01-10T12:00Z', 72],
];

const createFixture = () =>
  createRingFixture({
    logs: {
      getHeartRate: createLog({
        '2027-01-10T02:00': 58,
        '2027-01-10T12:00': 72,
      }),
      getSpo2: createLog({ '2027-01-10T11:00': 97 }),
    },
  });

const corruptPacket = (packets, corruptIndex) =>
  packets.map((packet, index) =>
    index === corruptIndex
      ? packet.map((byte, offset) => (offset === 8 ? byte + 1 : byte))
      : packet,
  );

const createOnceTransform = transform =>
  jest.fn(packets => packets).mockImplementationOnce(transform);

describe('a ring that records nothing', () => {
  test('is reported', async () => {
    const { pair, service } = createRingFixture();
    await pair();
    expect(service.getState()).toMatchObject({
      status: 'synced',
      hasRecordedNothing: true,
    });
  });

  test('gets its logging settings again', async () => {
    const { pair, sync, ring } = createRingFixture();
    await pair();
    ring.firmware.settings[COMMAND.heartRateSettings] = [2, 60];
    await sync();
    expect(ring.firmware.settings[COMMAND.heartRateSettings]).toEqual([1, 5]);
  });
});

describe('an unanswered sleep request', () => {
  test('is repeated in the other form', async () => {
    const { pair, logs, interceptReplies, listUploaded } = createFixture();
    logs.listNights = LIFELIKE_LOGS.listNights;
    interceptReplies([...SLEEP_REQUEST, 2], () => []);
    await pair();
    expect(listUploaded('sleep')).not.toEqual([]);
  });

  test('keeps the heart rate and SpO2', async () => {
    const { pair, interceptReplies, listUploaded } = createFixture();
    interceptReplies(SLEEP_REQUEST, () => []);
    await pair();
    expect(listUploaded()).toHaveLength(3);
  });

  test('is distinguished from a night without sleep', async () => {
    const { pair, sync, service, interceptReplies } = createFixture();
    await pair();
    expect(service.getState().isSleepUnavailable).toBe(false);
    interceptReplies(SLEEP_REQUEST, () => []);
    await sync();
    expect(service.getState().isSleepUnavailable).toBe(true);
  });
});

describe('unexpected packets', () => {
  test.each([
    ['a packet size', encodePacket(COMMAND.packetSize, [0xf4])],
    ['a notification', encodePacket(COMMAND.notification, [0x12, 0, 1, 2])],
    ['an unknown command', encodePacket(0x3c, [0, 0xac])],
    [
      'an error for another command',
      encodePacket(ERROR_FLAG + COMMAND.battery),
    ],
    ['a truncated packet', Uint8Array.from([COMMAND.heartRateLog, 3])],
  ])(
    '%s in the middle of a reply does not disturb it',
    async (name, extraPacket) => {
      const { pair, interceptReplies, listUploaded } = createFixture();
      interceptReplies([COMMAND.heartRateLog], ([first, ...rest]) => [
        first,
        extraPacket,
        ...rest,
      ]);
      await pair();
      expect(listUploaded('hr')).toEqual(EXPECTED_HEART_RATE);
    },
  );

  test('an error reply fails only its own request', async () => {
    const { pair, service, interceptReplies } = createFixture();
    interceptReplies([COMMAND.battery], () => [
      encodePacket(ERROR_FLAG + COMMAND.battery),
    ]);
    await pair();
    expect(service.getState()).toMatchObject({
      status: 'synced',
      battery: null,
    });
  });
});

describe('corrupt replies', () => {
  test('a day with a bad checksum is requested again', async () => {
    const { pair, interceptReplies, listUploaded } = createFixture();
    interceptReplies(
      [COMMAND.heartRateLog],
      createOnceTransform(packets => corruptPacket(packets, 3)),
    );
    await pair();
    expect(listUploaded('hr')).toEqual(EXPECTED_HEART_RATE);
  });

  test('a day that is corrupt twice fails the sync and yields no reading', async () => {
    const { pair, service, interceptReplies, listUploaded } = createFixture();
    interceptReplies([COMMAND.heartRateLog], packets =>
      corruptPacket(packets, 3),
    );
    await pair();
    expect(service.getState().status).toBe('syncFailed');
    expect(listUploaded()).toEqual([]);
  });

  test('a frame with a bad CRC is read at the next sync', async () => {
    const { pair, sync, interceptReplies, listUploaded } = createFixture();
    interceptReplies([0xbc, BIG_DATA_TYPE.spo2], packets =>
      corruptPacket(packets, 16),
    );
    await pair();
    expect(listUploaded('spo2')).toEqual([]);
    interceptReplies([], packets => packets);
    await sync();
    expect(listUploaded('spo2')).toEqual([['2027-01-10T11:00Z', 97]]);
  });
});

describe('a disconnection during a sync', () => {
  const disconnectAfterNinePackets = packets => [
    ...packets.slice(0, 9),
    'disconnect',
  ];

  test('after packet 9 of 24, the next sync stores each slot once', async () => {
    const { pair, sync, interceptReplies, listUploaded } = createFixture();
    interceptReplies(
      [COMMAND.heartRateLog],
      createOnceTransform(disconnectAfterNinePackets),
    );
    await pair();
    await sync();
    expect(listUploaded('hr')).toEqual(EXPECTED_HEART_RATE);
  });

  test('leaves lastSyncAt unchanged and reports no crash', async () => {
    const { pair, syncAt, service, adapters, http, interceptReplies } =
      createFixture();
    await pair();
    const { lastSyncAt } = service.getState();
    const batchCount = http.batches.length;
    interceptReplies([COMMAND.heartRateLog], disconnectAfterNinePackets);
    await syncAt('2027-01-10T12:04Z');
    expect(service.getState()).toMatchObject({
      status: 'outOfRange',
      lastSyncAt,
    });
    expect(http.batches).toHaveLength(batchCount);
    expect(adapters.crashReporter.getState().errors).toEqual([]);
  });

  test('that repeats on every connection is retried three times per interval', async () => {
    const { pair, interceptReplies } = createFixture();
    const transform = jest.fn(disconnectAfterNinePackets);
    interceptReplies([COMMAND.heartRateLog], transform);
    await pair();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(transform).toHaveBeenCalledTimes(4);
  });
});

test('the same slot from two rings gives two readings', async () => {
  const { pair, bluetooth, logs, http } = createFixture();
  await pair();
  const secondRing = createTestRing(logs, 'R06_91F0');
  bluetooth.setEnvironment({ peripherals: [secondRing] });
  await pair(secondRing);
  const deviceIds = http.batches
    .filter(({ readings }) => readings.some(({ value }) => value === 72))
    .map(batch => batch.deviceId);
  expect(deviceIds).toEqual(['device-R02_4C1A', 'device-R06_91F0']);
});
