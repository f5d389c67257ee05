// After its clock goes back, a ring passes through log slots that already hold values, and a slot
// does not say when it was written. A value is new only if it differs from the one read before.
// Some firmware may keep the old values, so a slot without a new one is measured in real time.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/timeUnits';
import { createSpotReading } from '../../readings/createReading';
import { ignoreReplyError } from '../RingError';
import { convertToInstant, getDayStart, isNearMidnight } from '../wallTime';
import { getSpo2RevisionInstant } from './logReadings';

/**
 * @typedef {object} RepeatedSlots
 * @property {number} start Wall time to which the clock went back.
 * @property {number} end Wall time from which it went back.
 * @property {Record<number, number> | null} hr The last value read, by wall time; null if unknown.
 * @property {Record<number, number> | null} spo2 The same for each hour's minimum.
 * @property {{hr?: number, spo2?: number}} [sampledAt] Instant of the last new value or measurement.
 */

// The length of a slot, less a margin for the duration of a sync.
const SAMPLE_INTERVAL_MS = { hr: 4 * MINUTE_MS, spo2: 59 * MINUTE_MS };
const KINDS = Object.keys(SAMPLE_INTERVAL_MS);

const readHeartRates = async (client, { start, end }) => {
  const samples = [];
  for (let day = getDayStart(start); day < end; day += DAY_MS) {
    samples.push(...(await client.readHeartRateLog(day)).samples);
  }
  return Object.fromEntries(
    samples
      .filter(({ wallTime }) => wallTime >= start && wallTime < end)
      .map(({ wallTime, bpm }) => [wallTime, bpm]),
  );
};

const readSpo2Minimums = async (client, { start, end }, ringNow) =>
  Object.fromEntries(
    (await client.readSpo2Log(getDayStart(ringNow)))
      .flatMap(day => day.hours)
      .filter(({ wallTime }) => wallTime + HOUR_MS > start && wallTime < end)
      .map(({ wallTime, minimum }) => [wallTime, minimum]),
  );

/**
 * Reads the values that the ring holds from the wall time `start` to `end`.
 * @returns {Promise<RepeatedSlots>}
 */
export const readRepeatedSlots = async (client, { start, end }, ringNow) => ({
  start,
  end,
  hr: await ignoreReplyError(readHeartRates(client, { start, end })),
  spo2: isNearMidnight(ringNow)
    ? null
    : await ignoreReplyError(readSpo2Minimums(client, { start, end }, ringNow)),
});

export const markSampled = (repeatedSlots, kind, now) => ({
  ...repeatedSlots,
  sampledAt: { ...repeatedSlots.sampledAt, [kind]: now },
});

/** Returns the kinds whose current slot is a repeated one that has given no new value. */
export const listUnsampledKinds = ({ end, sampledAt }, now, ringNow) =>
  KINDS.filter(
    kind =>
      ringNow < end + SAMPLE_INTERVAL_MS[kind] &&
      now - (sampledAt?.[kind] ?? 0) >= SAMPLE_INTERVAL_MS[kind],
  );

/**
 * Compares two results of `readRepeatedSlots`.
 * @returns {{readings: object[], repeatedSlots: RepeatedSlots | null}} The overwritten values, and
 *   the state for the next comparison, which is null once the ring has left the last slot.
 */
export const compareRepeatedSlots = (previous, current, context) => {
  const { now, ringNow, utcOffsetMinutes } = context;
  const readings = [];
  let next = { ...previous };
  const knownKinds = KINDS.filter(kind => previous[kind] && current[kind]);

  for (const kind of knownKinds) {
    const changes = Object.entries(current[kind]).filter(
      ([wallTime, value]) =>
        Number(wallTime) <= ringNow && value !== previous[kind][wallTime],
    );
    for (const [wallTime, value] of changes) {
      const slotStart = convertToInstant(Number(wallTime), utcOffsetMinutes);
      const instant =
        kind === 'hr' ? slotStart : getSpo2RevisionInstant(slotStart, now);
      readings.push(createSpotReading(kind, value, instant));
      next = markSampled(next, kind, now);
    }
    next[kind] = { ...previous[kind], ...Object.fromEntries(changes) };
  }

  const isFinished = ringNow > previous.end + HOUR_MS;
  return { readings, repeatedSlots: isFinished ? null : next };
};
