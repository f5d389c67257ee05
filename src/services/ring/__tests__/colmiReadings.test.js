import { LIFELIKE_LOGS } from '../../../../dev/fakes/ringSimulator/lifelikeLogs';
import {
  createLog,
  createRingFixture,
  parseWallTime,
} from '../../../../test/ring/createRingFixture';
import { COMMAND } from '../colmi/protocol';

const createNight = (start, stages, trailingBytes) => ({
  start: parseWallTime(start),
  stages,
  trailingBytes,
});

const sumValues = readings =>
  readings.reduce((sum, [, value]) => sum + value, 0);

describe('the first sync', () => {
  test('turns on automatic logging', async () => {
    const { pair, ring } = createRingFixture();
    await pair();
    expect(ring.firmware.settings).toEqual({
      [COMMAND.heartRateSettings]: [1, 5],
      [COMMAND.spo2Settings]: [1, 0],
    });
  });

  test('uploads the history oldest first', async () => {
    const { pair, http } = createRingFixture({ logs: LIFELIKE_LOGS });
    await pair();
    const startTimes = http.listReadings().map(reading => reading.startAt);
    expect(startTimes.length).toBeGreaterThan(900);
    expect(startTimes).toEqual([...startTimes].sort());
  });

  test('is not repeated by the second', async () => {
    const { pair, sync, http } = createRingFixture({ logs: LIFELIKE_LOGS });
    await pair();
    http.batches.length = 0;
    await sync();
    expect(http.batches).toEqual([
      { deviceId: 'device-R02_4C1A', battery: 82, readings: [] },
    ]);
  });
});

describe('isActive', () => {
  test.each([
    [599, false, false],
    [600, false, true],
    [600, true, false],
  ])(
    'with %i steps in the hour and asleep %s is %s',
    async (steps, isAsleep, expected) => {
      const { pair, http } = createRingFixture({
        logs: {
          getHeartRate: createLog({ '2027-01-10T06:10': 125 }),
          getSteps: createLog({ '2027-01-10T06:00': steps }),
          listNights: () => [
            createNight('2027-01-10T05:00', [
              [isAsleep ? 'light' : 'awake', 80],
            ]),
          ],
        },
      });
      await pair();
      expect(http.listReadings('hr')[0].isActive).toBe(expected);
    },
  );

  test('is absent when the steps cannot be read', async () => {
    const { pair, http, interceptReplies } = createRingFixture({
      logs: { getHeartRate: createLog({ '2027-01-10T06:10': 125 }) },
    });
    interceptReplies([COMMAND.activityLog], () => []);
    await pair();
    expect(http.listReadings('hr')[0]).not.toHaveProperty('isActive');
  });
});

describe('sleep', () => {
  const STAGES = [
    ['light', 250],
    ['awake', 3],
    ['deep', 200],
    ['rem', 80],
  ];

  const syncNights = async (...reads) => {
    const { pair, sync, logs, listUploaded } = createRingFixture();
    await pair();
    for (const nights of reads) {
      logs.listNights = () => nights;
      await sync();
    }
    return listUploaded('sleep');
  };

  test('a night read again with a later end and invalid trailing pairs stays 533 minutes', async () => {
    const uploaded = await syncNights(
      [createNight('2027-01-09T21:32', STAGES)],
      [
        createNight(
          '2027-01-09T21:32',
          [...STAGES, ['noData', 14]],
          [0, 255, 3, 1, 2, 6],
        ),
      ],
    );
    expect(uploaded[0][0]).toBe('2027-01-09T21:32Z');
    expect(sumValues(uploaded)).toBe(533);
  });

  test('a night that has grown adds only the later minutes', async () => {
    const uploaded = await syncNights(
      [createNight('2027-01-09T23:00', [['light', 100]])],
      [
        createNight('2027-01-09T23:00', [
          ['deep', 130],
          ['rem', 20],
        ]),
      ],
    );
    expect(uploaded).toEqual([
      ['2027-01-09T23:00Z', 100],
      ['2027-01-10T00:40Z', 30],
      ['2027-01-10T01:10Z', 20],
    ]);
  });

  test('separate records of one day are all kept', async () => {
    const uploaded = await syncNights([
      createNight('2027-01-10T04:00', [['light', 120]]),
      createNight('2027-01-09T23:00', [['deep', 180]]),
    ]);
    expect(sumValues(uploaded)).toBe(300);
  });

  test('a record that ends in the future is discarded', async () => {
    expect(
      await syncNights([createNight('2027-01-10T11:00', [['light', 200]])]),
    ).toEqual([]);
  });
});

describe('low SpO2', () => {
  const createFixture = (hours, measureSpo2 = () => 87) =>
    createRingFixture({ logs: { getSpo2: createLog(hours), measureSpo2 } });
  const listValues = ({ listUploaded }) =>
    listUploaded('spo2').map(([, value]) => value);

  test.each([
    [
      '88 an hour ago is followed by two measurements',
      { '2027-01-10T11:00': 88 },
      [88, 87, 87],
    ],
    ['90 is not low', { '2027-01-10T11:00': 90 }, [90]],
    [
      '88 over two hours ago is not rechecked',
      { '2027-01-10T10:00': 88 },
      [88],
    ],
    ['an implausible 12 is not rechecked', { '2027-01-10T11:00': 12 }, [12]],
  ])('%s', async (name, hours, expected) => {
    const fixture = createFixture(hours);
    await fixture.pair();
    await fixture.sync();
    expect(listValues(fixture)).toEqual(expected);
  });

  test('a limit that the care team has raised applies', async () => {
    const fixture = createFixture({ '2027-01-10T11:00': 91 });
    fixture.http.spo2Limit = 92;
    await fixture.pair();
    expect(listValues(fixture)).toEqual([91, 87, 87]);
  });

  test('a measurement ignores its warm-up values', async () => {
    const measureSpo2 = jest.fn(() => 96).mockReturnValueOnce(80);
    const fixture = createFixture({ '2027-01-10T11:00': 88 }, measureSpo2);
    await fixture.pair();
    expect(listValues(fixture)).toEqual([88, 96, 96]);
  });

  test('an hour whose minimum falls after it was queued gives a later reading', async () => {
    const hours = { '2027-01-10T12:00': 97 };
    const fixture = createFixture(hours);
    await fixture.pair();
    hours['2027-01-10T12:00'] = 88;
    await fixture.syncAt('2027-01-10T12:40Z');
    expect(fixture.listUploaded('spo2')[1]).toEqual(['2027-01-10T12:40Z', 88]);
  });

  test('a measurement cut off by a disconnection is taken at the next sync', async () => {
    const fixture = createFixture({ '2027-01-10T11:00': 88 });
    fixture.interceptReplies([COMMAND.startRealTime], () => ['disconnect']);
    await fixture.pair();
    fixture.interceptReplies([], packets => packets);
    await fixture.sync();
    expect(listValues(fixture)).toEqual([88, 87, 87]);
  });

  test('a ring that is not worn gives no measurement', async () => {
    const fixture = createFixture({ '2027-01-10T11:00': 88 }, () => null);
    await fixture.pair();
    expect(listValues(fixture)).toEqual([88]);
  });

  test('a charging ring gives no measurement', async () => {
    const fixture = createFixture({ '2027-01-10T11:00': 88 });
    fixture.ring.setBattery({ percent: 50, isCharging: true });
    await fixture.pair();
    expect(listValues(fixture)).toEqual([88]);
  });
});
