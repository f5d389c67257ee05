import { MINUTE_MS } from '../../utils/timeUnits';

/**
 * A reading as POST /readings takes it.
 *
 * @typedef {object} Reading
 * @property {'hr' | 'spo2' | 'sleep'} kind What was measured.
 * @property {number} value Beats per minute, percent or minutes.
 * @property {string} startAt ISO 8601 in UTC, so that strings sort by time.
 * @property {string} endAt Equal to `startAt` for a spot sample.
 * @property {'awake' | 'light' | 'deep' | 'rem'} [sleepStage] Sleep only.
 * @property {boolean} [isActive] Heart rate only; absent when unknown.
 */

// The server drops and counts values outside these ranges. The app uploads them, but never acts on them.
const PLAUSIBLE_RANGES = { hr: [30, 220], spo2: [70, 100] };

export const createSpotReading = (kind, value, instant) => {
  const at = new Date(instant).toISOString();
  return { kind, value, startAt: at, endAt: at };
};

export const createSleepReading = (sleepStage, start, end) => ({
  kind: 'sleep',
  value: (end - start) / MINUTE_MS,
  startAt: new Date(start).toISOString(),
  endAt: new Date(end).toISOString(),
  sleepStage,
});

export const isPlausible = ({ kind, value }) => {
  const [minimum, maximum] = PLAUSIBLE_RANGES[kind] ?? [0, Infinity];
  return value >= minimum && value <= maximum;
};

export const sortByStart = readings =>
  [...readings].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
