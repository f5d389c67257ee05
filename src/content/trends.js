// Wording for a trend. None of it says "you", so it also serves a family viewer.
import { colors, tones } from '../theme';
import { addDays, formatDate, formatTime, toWallClock } from '../utils/dates';
import { abbreviateMonths, formatPeriod } from '../utils/periods';
import {
  describeChange,
  expandUnits,
  formatNumber,
  formatRange,
  formatValue,
  MEASUREMENT_KINDS,
  MEASURES,
} from './measures';
import { SLEEP_STAGES } from './sleepStages';

/** @import {Trend} from '../api/schema' */

export const RANGE_LABELS = { day: 'Day', week: 'Week', month: 'Month' };

export const SECONDARY_LINE_COLOR = colors.accentDark;

export const getMeasureColor = kind => tones[MEASURES[kind].tone].color;

/** Formats the night that ends on `localDate` as "Fri 8 to Sat 9 Jan". */
const formatNight = localDate => {
  const evening = toWallClock(addDays(localDate, -1)).format('ddd D');
  const weekday = toWallClock(localDate).format('ddd');
  return `${evening} to ${weekday} ${abbreviateMonths(formatDate(localDate))}`;
};

export const formatPeriodTitle = (kind, period, today) => {
  if (period.range !== 'day') {
    return formatPeriod(period);
  }
  if (kind === 'sleep') {
    return period.from === today ? 'Last night' : formatNight(period.from);
  }
  const names = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  return names[period.from] ?? formatPeriod(period);
};

/** Formats a selected point as "91 bpm · 10:30 am" or "71 bpm (52 to 102) · Mon 11 Jan". */
export const formatPoint = ({ range, unit, timeZone }, point) => {
  const value = formatValue(point.avg, unit, point.secondaryAvg);
  const spread =
    point.min < point.max && !point.secondaryAvg
      ? ` (${formatNumber(point.min, unit)} to ${formatNumber(point.max, unit)})`
      : '';
  const time =
    range === 'day'
      ? formatTime(point.at, timeZone)
      : toWallClock(point.at, timeZone).format('ddd D MMM');
  return `${value}${spread} · ${time}`;
};

/**
 * Returns the limits to draw. A ring's are always drawn; those of a manual reading are far from
 * ordinary values and would flatten the line, so they appear only when a reading comes close.
 * @param {Trend} trend
 */
export const listDrawnLimits = ({ kind, limits, stats }) => {
  const isRingMeasure = kind === 'hr' || kind === 'spo2';
  return [limits?.low, limits?.high].filter(
    limit =>
      limit &&
      (isRingMeasure || (limit > stats.min * 0.75 && limit < stats.max * 1.15)),
  );
};

/** Returns the lowest reading of each point that is under the oxygen limit: too brief to show in the band. */
export const listOxygenDips = ({ kind, limits, points }) =>
  points
    .filter(({ min }) => kind === 'spo2' && min < limits?.low)
    .map(({ at, min }) => ({ at: Date.parse(at), value: min }));

/** Returns `{icon, text}` rows: the comparison, the usual range and any personal limits. */
export const listTrendNotes = (trend, today) => {
  const { kind, range, unit, stats, usualRange, limits } = trend;
  const notes = [];
  // An unfinished day lacks the hours that raise or lower its average.
  const isUnfinishedDay =
    range === 'day' && kind !== 'sleep' && trend.to >= today;
  if (isUnfinishedDay && stats.previousAvg) {
    const { previousAvg } = trend.secondaryStats ?? {};
    const average = formatValue(stats.previousAvg, unit, previousAvg);
    notes.push({ icon: 'history', text: `Yesterday’s average was ${average}` });
  } else if (stats.change) {
    notes.push(describeChange(stats, unit, range));
  }
  if (usualRange) {
    notes.push({
      icon: 'arrow-expand-vertical',
      text: `A usual ${kind === 'sleep' ? 'night' : 'day'}: ${formatRange(usualRange, unit)}`,
    });
  }
  if (limits?.setByName) {
    const values = [limits.low, limits.high].filter(Boolean);
    notes.push({
      icon: 'doctor',
      text: `${limits.setByName} set the alert ${values.length > 1 ? 'limits' : 'limit'}: ${values.map(value => formatValue(value, unit)).join(' and ')}`,
    });
  }
  return notes;
};

const listSleepLegendItems = ({ range, stats }) =>
  range === 'day'
    ? Object.values(SLEEP_STAGES).map(({ color, description }) => ({
        shape: 'block',
        color,
        text: description,
      }))
    : [
        {
          shape: 'block',
          color: colors.sleepLight,
          text: 'Each bar is one night’s sleep, shown on the morning it ended. Naps aren’t counted.',
        },
        {
          shape: 'dashed',
          color: colors.sleepDeep,
          text: `The dashed line is the average, ${formatValue(stats.avg, 'min')}.`,
        },
      ];

/** @param {Trend} trend */
export const listLegendItems = trend => {
  const { kind, range, unit, points } = trend;
  if (kind === 'sleep') {
    return listSleepLegendItems(trend);
  }
  const color = getMeasureColor(kind);
  const limits = listDrawnLimits(trend).map(limit => formatValue(limit, unit));
  const subject =
    kind === 'blood_pressure'
      ? 'top number'
      : MEASURES[kind].title.toLowerCase();
  const timing = range === 'day' ? 'through the day' : 'as each day’s average';
  return [
    { shape: 'line', color, text: `This line shows the ${subject} ${timing}.` },
    kind === 'blood_pressure' && {
      shape: 'line',
      color: SECONDARY_LINE_COLOR,
      text: 'The lower line shows the bottom number.',
    },
    points.some(({ min, max }) => min < max) && {
      shape: 'band',
      color,
      text: 'The pale band runs from the lowest to the highest reading.',
    },
    limits.length > 0 && {
      shape: 'dashed',
      color: colors.danger,
      text: `Dashes mark where an alert can start: ${limits.join(' and ')}.`,
    },
    listOxygenDips(trend).length > 0 && {
      shape: 'dot',
      color: colors.danger,
      text: 'A red dot is a reading under the limit.',
    },
    !MEASUREMENT_KINDS.includes(kind) && {
      shape: 'block',
      color: colors.divider,
      text: 'A gap means nothing was measured at that time.',
    },
  ].filter(Boolean);
};

const formatSummary = (trend, today) => {
  const { kind, unit, stats, secondaryStats } = trend;
  const heading = `${MEASURES[kind].title}, ${formatPeriodTitle(kind, trend, today)}`;
  if (!stats) {
    return `${heading}: no readings.`;
  }
  const average = formatValue(stats.avg, unit, secondaryStats?.avg);
  if (stats.count === 1) {
    return `${heading}: ${average}.`;
  }
  if (secondaryStats) {
    return `${heading}: average ${average}.`;
  }
  return `${heading}: average ${average}, lowest ${formatValue(stats.min, unit)}, highest ${formatValue(stats.max, unit)}.`;
};

/** Returns the chart's one-sentence summary, for screen readers. */
export const summarizeTrend = (trend, today) =>
  expandUnits(formatSummary(trend, today));

/** Returns the summary and the notes, for read-aloud. */
export const getSpokenTrend = (trend, today) => {
  const notes = trend.stats ? listTrendNotes(trend, today) : [];
  return [
    summarizeTrend(trend, today),
    ...notes.map(({ text }) => `${expandUnits(text)}.`),
  ].join(' ');
};
