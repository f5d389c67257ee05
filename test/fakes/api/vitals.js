import { abort, createPage } from '../createFakeApi';

const DEFAULT_LIMITS = { spo2Low: 90, hrHigh: 120, hrLow: 45 };

const EMPTY_ALERT_CONTEXT = {
  points: [],
  latest: null,
  earlierEpisodes: [],
  corrections: [],
  viewers: [],
  patientSeenAt: null,
  handledByName: null,
};

export const EMPTY_VITALS = {
  ring: null,
  hr: null,
  spo2: null,
  lastNight: null,
  naps: [],
  usualSleep: null,
};

/** Returns an open low-oxygen alert for `api.state.alerts`, which began at `at`. */
export const buildAlert = ({
  at = new Date().toISOString(),
  ...fields
} = {}) => ({
  id: '0b9d5f0e-3c1a-4f6b-9d2e-7a1c5e8f4b20',
  kind: 'spo2_low',
  state: 'open',
  value: 87,
  secondaryValue: null,
  limit: 90,
  at,
  endAt: new Date(Date.parse(at) + 10 * 60_000).toISOString(),
  notifiedAt: at,
  acknowledgedAt: null,
  handledAt: null,
  withdrawnAt: null,
  ...fields,
});

// The viewer routes serve the same `alerts` and `vitals`, as those of `sharedPatient`.
export default api => {
  const { state } = api;
  state.vitals = { ...EMPTY_VITALS };
  state.alerts = [];
  state.alertContext = {};
  state.alertLimits = { ...DEFAULT_LIMITS, setByName: null, setAt: null };
  // The fields of GET /home that other areas own.
  state.homeFields = {
    encouragement: null,
    nextFollowUp: null,
    unreadMessageCount: 0,
  };
  state.sharedPatient = {
    name: 'Ruth Adler',
    phone: '+12025550101',
    timeZone: 'UTC',
    scopes: ['vitals', 'alerts', 'reports'],
  };

  const listAlerts = ({ ownerId }) =>
    state.alerts.map(alert => ({
      ...alert,
      ...(ownerId ? { ownerId } : { userId: state.profile.id }),
    }));
  const listOpenAlerts = params =>
    listAlerts(params).filter(alert => alert.state === 'open');
  const getAlert = params =>
    listAlerts(params).find(alert => alert.id === params.alertId) ??
    abort(404, 'not_found', 'We could not find that.');

  api.get('/home', () => ({
    creditBalance: state.profile.creditBalance,
    vitals: state.vitals,
    alertLimits: DEFAULT_LIMITS,
    openAlerts: listOpenAlerts({}),
    ...state.homeFields,
  }));

  api.get('/shared-patients/<ownerId>/home', ({ params }) => {
    const { scopes } = state.sharedPatient;
    return {
      ownerId: params.ownerId,
      ...state.sharedPatient,
      ...(scopes.includes('vitals') && { vitals: state.vitals }),
      ...(scopes.includes('alerts') && { openAlerts: listOpenAlerts(params) }),
    };
  });

  api.get('/alert-limits', () => state.alertLimits);

  api.post('/alerts/<alertId>/acknowledge', ({ params }) => {
    Object.assign(
      state.alerts.find(alert => alert.id === params.alertId),
      { state: 'acknowledged', acknowledgedAt: new Date().toISOString() },
    );
    return getAlert(params);
  });

  ['', '/shared-patients/<ownerId>'].forEach(prefix => {
    api.get(`${prefix}/alerts`, ({ params }) => createPage(listAlerts(params)));
    api.get(`${prefix}/alerts/<alertId>`, ({ params }) => ({
      ...getAlert(params),
      ...EMPTY_ALERT_CONTEXT,
      ...state.alertContext,
    }));
    api.post(`${prefix}/alerts/<alertId>/seen`, () => {});
  });
};
