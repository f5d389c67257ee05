import {
  createLog,
  createRingFixture,
  parseWallTime,
  setPhoneUtcOffset,
} from '../../../../test/ring/createRingFixture';
import { DAY_MS, HOUR_MS } from '../../../utils/timeUnits';
import { encodePacket } from '../colmi/framing';
import { COMMAND } from '../colmi/protocol';

const formatRingClock = ring =>
  new Date(ring.getWallTime()).toISOString().slice(0, 16);

describe('time zones', () => {
  test('a slot at 20:50 on a ring at UTC+10 is stored as 10:50 UTC', async () => {
    const { pair, listUploaded } = createRingFixture({
      now: '2027-01-10T10:52Z',
      utcOffsetHours: 10,
      logs: { getHeartRate: createLog({ '2027-01-10T20:50': 70 }) },
    });
    await pair();
    expect(listUploaded('hr')).toEqual([['2027-01-10T10:50Z', 70]]);
  });

  test('at 21:00 in UTC-4 the whole local day is read', async () => {
    const { pair, listUploaded } = createRingFixture({
      now: '2027-01-11T01:00Z',
      utcOffsetHours: -4,
      logs: {
        getHeartRate: createLog({
          '2027-01-10T00:00': 61,
          '2027-01-10T20:55': 75,
        }),
      },
    });
    await pair();
    expect(listUploaded('hr')).toEqual([
      ['2027-01-10T04:00Z', 61],
      ['2027-01-11T00:55Z', 75],
    ]);
  });

  test('the last slots of a day are read after midnight', async () => {
    const slots = { '2027-01-10T23:45': 60 };
    const { pair, syncAt, listUploaded } = createRingFixture({
      now: '2027-01-10T23:46Z',
      logs: { getHeartRate: createLog(slots) },
    });
    await pair();
    slots['2027-01-10T23:55'] = 61;
    await syncAt('2027-01-11T06:00Z');
    expect(listUploaded('hr').map(([, bpm]) => bpm)).toEqual([60, 61]);
  });

  test('logs dated in days ago wait while the clocks can disagree on the day', async () => {
    const { pair, syncAt, listUploaded } = createRingFixture({
      now: '2027-01-11T00:01Z',
      logs: { getSpo2: createLog({ '2027-01-10T23:00': 97 }) },
    });
    await pair();
    expect(listUploaded('spo2')).toEqual([]);
    await syncAt('2027-01-11T00:06Z');
    expect(listUploaded('spo2')).toEqual([['2027-01-10T23:00Z', 97]]);
  });
});

describe('daylight saving', () => {
  const changeOffset = async ({ fromHours, toHours, date, slotBefore }) => {
    const slots = {};
    const fixture = createRingFixture({
      now: `${date}T00:10Z`,
      utcOffsetHours: fromHours,
      logs: { getHeartRate: createLog(slots) },
    });
    await fixture.pair();
    slots[slotBefore] = 60;
    setPhoneUtcOffset(toHours);
    await fixture.syncAt(`${date}T06:02Z`);
    return { ...fixture, slots };
  };
  const SPRING = {
    fromHours: 0,
    toHours: 1,
    date: '2027-03-28',
    slotBefore: '2027-03-28T06:00',
  };
  const AUTUMN = {
    fromHours: 1,
    toHours: 0,
    date: '2027-10-31',
    slotBefore: '2027-10-31T07:00',
  };

  test('the ring is set to the new local time', async () => {
    const { ring } = await changeOffset(SPRING);
    expect(formatRingClock(ring)).toBe('2027-03-28T07:02');
  });

  test('going forward, each slot uses the offset under which it was recorded', async () => {
    const { slots, syncAt, listUploaded } = await changeOffset(SPRING);
    slots['2027-03-28T07:05'] = 61;
    await syncAt('2027-03-28T06:06Z');
    expect(listUploaded('hr')).toEqual([
      ['2027-03-28T06:00Z', 60],
      ['2027-03-28T06:05Z', 61],
    ]);
  });

  test('going back, the repeated hour is not stored a second time', async () => {
    const { slots, syncAt, listUploaded } = await changeOffset(AUTUMN);
    await syncAt('2027-10-31T06:10Z');
    slots['2027-10-31T07:05'] = 61;
    await syncAt('2027-10-31T07:06Z');
    expect(listUploaded('hr')).toEqual([
      ['2027-10-31T06:00Z', 60],
      ['2027-10-31T07:05Z', 61],
    ]);
  });

  test('going back, a slot that the ring overwrites is stored once, at its new time', async () => {
    const { slots, syncAt, listUploaded } = await changeOffset(AUTUMN);
    slots['2027-10-31T07:00'] = 135;
    await syncAt('2027-10-31T07:01Z');
    await syncAt('2027-10-31T07:06Z');
    expect(listUploaded('hr')).toEqual([
      ['2027-10-31T06:00Z', 60],
      ['2027-10-31T07:00Z', 135],
    ]);
  });

  test('going back, a slot that was empty is stored at its new time only', async () => {
    const { slots, syncAt, listUploaded } = await changeOffset({
      ...AUTUMN,
      slotBefore: '2027-10-31T05:00',
    });
    slots['2027-10-31T06:30'] = 135;
    await syncAt('2027-10-31T06:31Z');
    expect(listUploaded('hr')).toEqual([
      ['2027-10-31T04:00Z', 60],
      ['2027-10-31T06:30Z', 135],
    ]);
  });

  test('going back, a low SpO2 in a repeated hour is stored and measured again', async () => {
    const { logs, syncAt, listUploaded } = await changeOffset(AUTUMN);
    logs.getSpo2 = createLog({ '2027-10-31T06:00': 87 });
    logs.measureSpo2 = () => 86;
    await syncAt('2027-10-31T06:20Z');
    expect(listUploaded('spo2').map(([, value]) => value)).toEqual([
      87, 86, 86,
    ]);
  });

  test('going back, a ring that keeps its old slots is measured every five minutes', async () => {
    const { logs, syncAt, listUploaded } = await changeOffset(AUTUMN);
    logs.measureHeartRate = () => 135;
    for (const time of ['06:07', '06:08', '06:12']) {
      await syncAt(`2027-10-31T${time}Z`);
    }
    expect(listUploaded('hr')).toEqual([
      ['2027-10-31T06:00Z', 60],
      ['2027-10-31T06:07Z', 135],
      ['2027-10-31T06:12Z', 135],
    ]);
  });

  test('going back, SpO2 is measured once an hour while its log has no new value', async () => {
    const { logs, syncAt, listUploaded } = await changeOffset(AUTUMN);
    logs.measureSpo2 = () => 96;
    for (const time of ['06:07', '06:40', '07:07']) {
      await syncAt(`2027-10-31T${time}Z`);
    }
    expect(listUploaded('spo2')).toEqual([
      ['2027-10-31T06:07Z', 96],
      ['2027-10-31T07:07Z', 96],
    ]);
  });

  test('going back, a slot that the ring overwrites is not measured', async () => {
    const { logs, slots, syncAt, listUploaded } = await changeOffset(AUTUMN);
    logs.measureHeartRate = () => 135;
    slots['2027-10-31T06:05'] = 61;
    await syncAt('2027-10-31T06:07Z');
    expect(listUploaded('hr').map(([, bpm]) => bpm)).toEqual([60, 61]);
  });

  test('heart rate is not measured once the repeated slots have passed', async () => {
    const { logs, syncAt, listUploaded } = await changeOffset(AUTUMN);
    logs.measureHeartRate = () => 135;
    await syncAt('2027-10-31T07:10Z');
    expect(listUploaded('hr').map(([, bpm]) => bpm)).toEqual([60]);
  });

  test('after a journey west into the previous day, new slots are stored and old ones are not repeated', async () => {
    const { slots, syncAt, listUploaded } = await changeOffset({
      fromHours: 0,
      toHours: -8,
      date: '2027-06-10',
      slotBefore: '2027-06-10T03:00',
    });
    slots['2027-06-09T23:00'] = 135;
    await syncAt('2027-06-10T07:01Z');
    slots['2027-06-10T04:00'] = 136;
    await syncAt('2027-06-10T12:01Z');
    expect(listUploaded('hr')).toEqual([
      ['2027-06-10T03:00Z', 60],
      ['2027-06-10T07:00Z', 135],
      ['2027-06-10T12:00Z', 136],
    ]);
  });

  test('a second change of offset waits until the repeated slots have passed', async () => {
    const { ring, syncAt } = await changeOffset(AUTUMN);
    setPhoneUtcOffset(-1);
    await syncAt('2027-10-31T06:30Z');
    expect(formatRingClock(ring)).toBe('2027-10-31T06:30');
    await syncAt('2027-10-31T08:30Z');
    expect(formatRingClock(ring)).toBe('2027-10-31T07:30');
  });
});

describe('a wrong ring clock', () => {
  const resetClock = async () => {
    const fixture = createRingFixture();
    await fixture.pair();
    fixture.ring.firmware.clockOffsetMs = -400 * DAY_MS;
    Object.assign(fixture.logs, {
      getSteps: () => 100,
      getSpo2: (wallTime, ringNow) => (wallTime <= ringNow ? 85 : 0),
    });
    await fixture.syncAt('2027-01-10T15:30Z');
    return fixture;
  };

  test('a clock reset is corrected', async () => {
    const { ring } = await resetClock();
    expect(formatRingClock(ring)).toBe('2027-01-10T15:30');
  });

  test('records from before a clock reset are never uploaded', async () => {
    const { syncAt, listUploaded } = await resetClock();
    await syncAt('2027-01-10T16:05Z');
    expect(listUploaded('spo2')).toEqual([['2027-01-10T16:00Z', 85]]);
  });

  const pairFastRing = async () => {
    const slots = {
      '2027-01-10T11:00': 130,
      '2027-01-10T14:00': 130,
      '2027-01-10T17:00': 130,
    };
    const fixture = createRingFixture({
      logs: { getHeartRate: createLog(slots) },
    });
    fixture.ring.firmware.clockOffsetMs = 5 * HOUR_MS;
    await fixture.pair();
    return { ...fixture, slots };
  };

  test('a log with a slot in the future is discarded, also when that time comes', async () => {
    const { syncAt, listUploaded } = await pairFastRing();
    await syncAt('2027-01-10T16:55Z');
    await syncAt('2027-01-10T17:30Z');
    expect(listUploaded('hr')).toEqual([]);
  });

  test('after a fast clock is set back, new slots are stored at once', async () => {
    const { slots, syncAt, listUploaded } = await pairFastRing();
    slots['2027-01-10T12:05'] = 70;
    await syncAt('2027-01-10T12:07Z');
    slots['2027-01-10T17:05'] = 71;
    await syncAt('2027-01-10T17:07Z');
    expect(listUploaded('hr')).toEqual([
      ['2027-01-10T12:05Z', 70],
      ['2027-01-10T17:05Z', 71],
    ]);
  });

  test('a log for another date than the requested one is discarded', async () => {
    const { pair, interceptReplies, listUploaded } = createRingFixture();
    const timestamp = Buffer.alloc(4);
    timestamp.writeUInt32LE(parseWallTime('2026-12-01T00:00') / 1000);
    interceptReplies([COMMAND.heartRateLog], () => [
      encodePacket(COMMAND.heartRateLog, [0, 2, 5]),
      encodePacket(COMMAND.heartRateLog, [1, ...timestamp, 130]),
    ]);
    await pair();
    expect(listUploaded('hr')).toEqual([]);
  });
});
