import { addDays } from '../../../src/utils/dates';
import { getPeriod } from '../../../src/utils/periods';
import { abort, createPage } from '../createFakeApi';

const UNITS = {
  hr: 'bpm',
  spo2: '%',
  sleep: 'min',
  blood_pressure: 'mmHg',
  glucose: 'mg/dL',
};

export const buildStats = (min, avg, max, overrides) => ({
  min,
  avg,
  max,
  count: 7,
  previousAvg: null,
  change: null,
  ...overrides,
});

export const buildPoint = (at, avg, overrides) => ({
  at,
  min: avg,
  avg,
  max: avg,
  secondaryAvg: null,
  ...overrides,
});

export const buildReport = ({ stats, ...overrides } = {}) => ({
  id: '00000000-0000-4000-8000-0000000000a1',
  period: 'week',
  from: '2025-01-06',
  to: '2025-01-12',
  timeZone: 'UTC',
  wearMinutes: 7 * 21 * 60,
  hasEnoughData: true,
  stats: {
    hr: buildStats(51, 71, 108),
    spo2: null,
    sleep: null,
    systolic: null,
    diastolic: null,
    glucose: null,
    ...stats,
  },
  glucoseUnit: null,
  aiText: 'Your heart rate was steady.\n\nFor reference only.',
  isExplanationPending: false,
  createdAt: '2025-01-13T08:00:00Z',
  ...overrides,
});

export const buildMeasurement = overrides => ({
  id: '00000000-0000-4000-8000-0000000000b1',
  kind: 'blood_pressure',
  measuredAt: '2025-01-06T08:00:00Z',
  systolic: null,
  diastolic: null,
  glucose: null,
  glucoseUnit: null,
  mealTiming: null,
  ...overrides,
});

const buildEmptyTrend = ({ kind, range, date }) => {
  const period = getPeriod(range, date);
  return {
    kind,
    ...period,
    timeZone: 'UTC',
    startAt: `${period.from}T00:00:00Z`,
    endAt: `${addDays(period.to, 1)}T00:00:00Z`,
    unit: UNITS[kind],
    points: [],
    stats: null,
    secondaryStats: null,
    usualRange: null,
    limits: null,
    sleepPeriods: [],
    latestDate: null,
  };
};

export default api => {
  const { state } = api;
  // The fields that differ from an empty trend, by "<kind> <range> <first date>".
  state.trends = {};
  state.reports = [];
  state.reportAlerts = [];
  state.measurements = [];

  const storeMeasurement = ({ isConfirmed, ...fields }) => {
    const others = state.measurements.filter(({ id }) => id !== fields.id);
    state.measurements = [buildMeasurement(fields), ...others];
    return state.measurements[0];
  };

  ['', '/shared-patients/<ownerId>'].forEach(prefix => {
    api.get(`${prefix}/trends`, ({ query }) => ({
      ...buildEmptyTrend(query),
      ...state.trends[`${query.kind} ${query.range} ${query.date}`],
    }));
    api.get(`${prefix}/reports`, ({ query }) =>
      createPage(
        state.reports.filter(
          ({ period }) => !query.period || period === query.period,
        ),
      ),
    );
    api.get(`${prefix}/reports/<reportId>`, ({ params }) => ({
      ...(state.reports.find(({ id }) => id === params.reportId) ??
        abort(404, 'not_found', 'We could not find that.')),
      alerts: state.reportAlerts,
    }));
    api.get(`${prefix}/measurements`, ({ query }) =>
      createPage(state.measurements.filter(({ kind }) => kind === query.kind)),
    );
  });

  api.post('/reports/<reportId>/share', () => ({
    viewerNames: ['Anna Adler'],
  }));
  api.post('/measurements', ({ body }) => storeMeasurement(body));
  api.delete('/measurements/<measurementId>', ({ params }) => {
    state.measurements = state.measurements.filter(
      ({ id }) => id !== params.measurementId,
    );
  });
};
