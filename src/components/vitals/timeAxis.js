import { addDays, toWallClock } from '../../utils/dates';
import { countDays } from '../../utils/periods';

const HALF_HOUR_MS = 30 * 60_000;
const DAY_TICK_HOURS = 6;
const NARROW_DAY_TICK_HOURS = 12;
const MONTH_TICK_DAYS = 7;

// Ticks follow the wall clock, so they stay true on a day of 23 or 25 hours.
const listHourTicks = ([startAt, endAt], timeZone, stepHours) =>
  Array.from(
    { length: (endAt - startAt) / HALF_HOUR_MS + 1 },
    (_, index) => startAt + index * HALF_HOUR_MS,
  )
    .map(at => ({ at, wallClock: toWallClock(at, timeZone) }))
    .filter(
      ({ wallClock }) =>
        wallClock.minute() === 0 && wallClock.hour() % stepHours === 0,
    )
    .map(({ at, wallClock }) => ({ at, label: wallClock.format('h a') }));

const listDayTicks = ([startAt, endAt], trend, isNarrow) => {
  const dayCount = countDays(trend);
  const isWeek = trend.range === 'week';
  return Array.from({ length: dayCount }, (_, index) => index)
    .filter(index => isWeek || index % MONTH_TICK_DAYS === 0)
    .map(index => {
      const day = toWallClock(addDays(trend.from, index));
      const weekday = day.format('ddd').slice(0, isNarrow ? 1 : undefined);
      return {
        at: startAt + ((endAt - startAt) * (index + 0.5)) / dayCount,
        label: isWeek ? weekday : day.format(isNarrow ? 'D' : 'D MMM'),
      };
    });
};

/** Returns the `domain` and `xTicks` of a chart of `trend`, in the patient's time zone. */
export const getTimeAxis = (trend, isNarrow) => {
  const domain = [Date.parse(trend.startAt), Date.parse(trend.endAt)];
  return {
    domain,
    xTicks:
      trend.range === 'day'
        ? listHourTicks(
            domain,
            trend.timeZone,
            isNarrow ? NARROW_DAY_TICK_HOURS : DAY_TICK_HOURS,
          )
        : listDayTicks(domain, trend, isNarrow),
  };
};
