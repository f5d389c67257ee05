import { randomUUID } from 'node:crypto';
import { test } from '../playwright/fixtures';
import { waitUntilVisible } from '../playwright/locators';

// Every request to `path` is intercepted, so the ids need not exist.
const ID = randomUUID();
const ROUTES = [
  { scene: 'access-log', name: 'AccessLog', path: '/me/access-log*' },
  { scene: 'signed-in-phones', name: 'SignedInPhones', path: '/me/sessions*' },
  { scene: 'credits', name: 'Credits', path: '/credits*' },
  { scene: 'alerts', name: 'Alerts', path: '/alerts*' },
  {
    scene: 'alert-detail',
    name: 'AlertDetail',
    params: { alertId: ID },
    path: '/alerts/**',
  },
  { scene: 'reports', name: 'Reports', path: '/reports*' },
  {
    scene: 'report-detail',
    name: 'ReportDetail',
    params: { reportId: ID },
    path: '/reports/*',
  },
  {
    scene: 'measurements',
    name: 'MeasurementTrend',
    params: { kind: 'glucose' },
    path: '/measurements*',
  },
  { scene: 'family', name: 'Family', path: '/share-grants*' },
  {
    scene: 'family-messages',
    name: 'Encouragements',
    path: '/encouragements*',
  },
  {
    scene: 'family-dashboard',
    name: 'SharedPatient',
    params: { ownerId: ID },
    path: '/shared-patients/*/home',
  },
  {
    scene: 'record',
    name: 'RecordDetail',
    params: { recordId: ID },
    path: '/records/*',
  },
  {
    scene: 'follow-up',
    name: 'FollowUpDetail',
    params: { followUpId: ID },
    path: '/follow-ups/*',
  },
  { scene: 'doctors', name: 'Consult', path: '/doctors*' },
  {
    scene: 'new-consultation',
    name: 'NewConsultation',
    params: { doctorId: ID },
    path: '/doctors/*',
  },
  { scene: 'consultations', name: 'Consultations', path: '/consultations*' },
  {
    scene: 'consultation',
    name: 'Consultation',
    params: { consultationId: ID },
    path: '/consultations/*',
  },
  { scene: 'health-summary', name: 'HealthSummary', path: '/health-summary' },
  {
    scene: 'drug-detail',
    name: 'DrugDetail',
    params: { drugId: ID },
    path: '/drugs/*',
  },
  { scene: 'orders', name: 'Orders', path: '/orders*' },
  {
    scene: 'order',
    name: 'OrderStatus',
    params: { orderId: ID },
    path: '/orders/*',
  },
  { scene: 'addresses', name: 'Addresses', path: '/addresses' },
  { scene: 'medicines', name: 'Medications', path: '/medications' },
  { scene: 'medicines-week', name: 'DoseHistory', path: '/medications' },
  {
    scene: 'medicine-detail',
    name: 'MedicationDetail',
    params: { medicationId: ID },
    path: '/medications',
  },
];

for (const { scene, name, params, path } of ROUTES) {
  test(`${name} before its data has loaded`, async ({ app, page, server }) => {
    const stalledRoutes = [];
    await page.route(`/api${path}`, route => stalledRoutes.push(route));
    await app.open(await server.createPatient(), name, params);
    await waitUntilVisible(page.getByLabel('Loading'));
    await app.captureScene(`${scene}-loading`);

    await app.setOffline(true);
    await Promise.all(stalledRoutes.map(route => route.abort()));
    await waitUntilVisible(page.getByText('This needs a connection'));
    await app.captureScene(`${scene}-offline-uncached`);

    await app.failRequests(path);
    await app.setOffline(false);
    // The socket's reconnection refetches the query, which would replace the error with a skeleton.
    await app.waitUntilSignedIn();
    await waitUntilVisible(page.getByRole('button', { name: 'Try again' }));
    await app.captureScene(`${scene}-error`);
  });
}
