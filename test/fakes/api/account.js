import { createPage } from '../createFakeApi';

const buildProfile = overrides => ({
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+12025550101',
  name: 'Ruth Adler',
  birthYear: 1951,
  sex: 'female',
  conditions: ['High blood pressure'],
  allergies: [],
  displayMode: 'standard',
  timeZone: 'UTC',
  isViewerOnly: false,
  isOnboarded: true,
  needsConsent: false,
  creditBalance: 100,
  createdAt: '2026-01-05T09:00:00Z',
  ...overrides,
});

export default api => {
  const { state } = api;
  Object.assign(state, {
    config: {
      currency: 'USD',
      defaultPhoneRegion: 'US',
      emergencyNumber: '911',
      supportNumber: '+12025550100',
      privacyNoticeVersion: 1,
    },
    profile: buildProfile(),
    creditEntries: [],
    notifications: [],
    accessLog: [],
    signedInPhones: [],
  });

  api.get('/health', () => ({ status: 'ok', beatLastRanAt: null }));
  api.get('/config', () => state.config);
  api.post('/auth/code', ({ body }) => ({ phone: body.phone }));
  api.post('/auth/verify', () => ({
    token: 'verified-token',
    profile: state.profile,
  }));
  api.post('/auth/renew', () => ({ token: 'renewed-token' }));
  api.post('/auth/sign-out', () => {});
  api.get('/me', () => state.profile);
  api.patch('/me', ({ body }) => Object.assign(state.profile, body));
  api.post('/me/consent', () =>
    Object.assign(state.profile, { needsConsent: false }),
  );
  api.get('/me/access-log', () => createPage(state.accessLog));
  api.get('/me/sessions', () => createPage(state.signedInPhones));
  api.delete('/me/sessions/<sessionId>', ({ params }) => {
    state.signedInPhones = state.signedInPhones.filter(
      phone => phone.id !== params.sessionId,
    );
  });
  api.post('/me/export', () => ({
    url: 'https://api.test/exports/signed-token',
  }));
  api.post('/me/deletion-code', () => {});
  api.delete('/me', () => {});
  api.get('/credits', () => createPage(state.creditEntries));
  api.get('/notifications', () => createPage(state.notifications));
};
