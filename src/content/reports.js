// Wording for reports.
import { formatDuration } from '../utils/dates';
import { abbreviateMonths, countDays, formatPeriod } from '../utils/periods';
import { capitalize, formatCount, preventLineBreaks } from '../utils/text';
import { ALERT_KINDS } from './alerts';
import {
  describeChange,
  expandUnits,
  formatRange,
  formatValue,
  MEASURES,
} from './measures';

/** @import {Report} from '../api/schema' */

export const REPORT_PERIODS = {
  day: { title: 'Daily report', filterLabel: 'Daily', icon: 'calendar-today' },
  week: {
    title: 'Weekly report',
    filterLabel: 'Weekly',
    icon: 'calendar-week',
  },
  month: {
    title: 'Monthly report',
    filterLabel: 'Monthly',
    icon: 'calendar-month',
  },
};

export const NOT_ENOUGH_DATA = 'Not enough data';
export const EXPLANATION_UNAVAILABLE = 'Explanation unavailable';
const SHORT_DISCLAIMER = 'For reference only. This is not a diagnosis.';

export const formatReportPeriod = ({ period, from, to }) =>
  formatPeriod({ range: period, from, to });

/** Formats a list row's title, such as "Week of 4 to 10 Jan". */
export const formatReportTitle = report =>
  report.period === 'week'
    ? `Week of ${abbreviateMonths(formatReportPeriod(report))}`
    : formatReportPeriod(report);

/** Formats as "Ring worn 21 h" or "Ring worn 21 h a day". */
export const formatWearTime = report => {
  if (report.wearMinutes === 0) {
    return 'No readings from the ring';
  }
  const dailyMinutes = report.wearMinutes / countDays(report);
  if (report.period === 'day' || dailyMinutes < 60) {
    return `Ring worn ${formatDuration(report.wearMinutes)}${report.period === 'day' ? '' : ' in all'}`;
  }
  return `Ring worn about ${formatCount(Math.round(dailyMinutes / 60), 'hour')} a day`;
};

/**
 * Returns one row for each measure that has statistics.
 * @param {Report} report
 */
export const listReportRows = ({ period, stats, glucoseUnit }) =>
  [
    { kind: 'hr', primary: stats.hr },
    { kind: 'spo2', primary: stats.spo2 },
    { kind: 'sleep', primary: stats.sleep },
    {
      kind: 'blood_pressure',
      primary: stats.systolic,
      secondary: stats.diastolic,
    },
    { kind: 'glucose', primary: stats.glucose },
  ]
    .filter(({ primary }) => primary)
    .map(({ kind, primary, secondary }) => {
      const unit = MEASURES[kind].unit ?? glucoseUnit;
      const isAverage = primary.count > 1;
      const spread = secondary
        ? `Top number ${preventLineBreaks(formatRange(primary, unit).replace(` ${unit}`, ''))}`
        : formatRange(primary, unit);
      return {
        kind,
        unit,
        isAverage,
        avg: primary.avg,
        secondaryAvg: secondary?.avg,
        spread: isAverage ? spread : undefined,
        change: describeChange(primary, unit, period),
      };
    });

/** Formats the line under a report's title in a list. */
export const formatReportSummary = report => {
  if (!report.hasEnoughData) {
    return NOT_ENOUGH_DATA;
  }
  const { hr, spo2, sleep } = report.stats;
  return capitalize(
    [
      hr && `heart ${formatValue(hr.avg, 'bpm')}`,
      spo2 && `oxygen ${formatValue(spo2.avg, '%')}`,
      sleep && `sleep ${formatValue(sleep.avg, 'min')}`,
    ]
      .filter(Boolean)
      .map(preventLineBreaks)
      .join(', '),
  );
};

/** Returns the explanation's paragraphs without the closing disclaimer, which has its own banner. */
export const listExplanationParagraphs = ({ aiText }) =>
  aiText.split(/\n{2,}/).slice(0, -1);

const formatRow = ({ kind, unit, isAverage, avg, secondaryAvg, spread }) =>
  `${MEASURES[kind].title}: ${formatValue(avg, unit, secondaryAvg)}${isAverage ? ` on average (${spread})` : ''}.`;

/** Returns the whole report as plain text, for the share sheet. It names no alerts. */
export const formatReportText = report =>
  [
    `${REPORT_PERIODS[report.period].title}: ${formatReportPeriod(report)}.\n${formatWearTime(report)}.`,
    !report.hasEnoughData && `${NOT_ENOUGH_DATA}.`,
    listReportRows(report).map(formatRow).join('\n'),
    report.aiText || SHORT_DISCLAIMER,
  ]
    .filter(Boolean)
    .join('\n\n');

/** Returns the report for read-aloud, led by the kinds of its alerts. */
export const getSpokenReport = report => {
  const alertKinds = new Set(report.alerts?.map(({ kind }) => kind));
  return [
    ...[...alertKinds].map(kind => `Alert: ${ALERT_KINDS[kind].title}.`),
    expandUnits(formatReportText(report)),
  ].join(' ');
};
