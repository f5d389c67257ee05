import { addDays, formatDate, formatLongDate, toWallClock } from './dates';

/**
 * A calendar day, week (Monday to Sunday) or month. `from` and `to` are inclusive local dates.
 * @typedef {{range: 'day'|'week'|'month', from: string, to: string}} Period
 */

const DATE_FORMAT = 'YYYY-MM-DD';

/** @returns {Period} The period of `range` that contains `localDate`. */
export const getPeriod = (range, localDate) => {
  const day = toWallClock(localDate);
  if (range === 'week') {
    const from = addDays(localDate, -((day.day() + 6) % 7));
    return { range, from, to: addDays(from, 6) };
  }
  return {
    range,
    from: day.startOf(range).format(DATE_FORMAT),
    to: day.endOf(range).format(DATE_FORMAT),
  };
};

/** Shortens each month after a day number, as in "28 Dec to 3 Jan". */
export const abbreviateMonths = text =>
  text.replace(/(\d [A-Z][a-z]{2})[a-z]+/g, '$1');

export const countDays = ({ from, to }) =>
  toWallClock(to).diff(toWallClock(from), 'day') + 1;

/** Formats as "Monday, 11 January", "4 to 10 January" or "January 2027". */
export const formatPeriod = ({ range, from, to }, now = Date.now()) => {
  if (range === 'day') {
    return formatLongDate(from, undefined, now);
  }
  const firstDay = toWallClock(from);
  if (range === 'month') {
    return firstDay.format('MMMM YYYY');
  }
  const isOneMonth = firstDay.isSame(toWallClock(to), 'month');
  return `${firstDay.format(isOneMonth ? 'D' : 'D MMMM')} to ${formatDate(to, undefined, now)}`;
};
