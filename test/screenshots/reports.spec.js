import { expect, test } from '../playwright/fixtures';
import {
  createViewerOf,
  findReport,
  withFailingExplanations,
} from '../playwright/reports';

const SEEDS = ['vitals', 'alert', 'measurements', 'reports'];

const pressControl = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).click();
const getChart = (page, name) => page.getByRole('img', { name });

test('heart rate and oxygen trends', async ({ page, app, server }) => {
  await app.open(await server.createPatient({ seeds: SEEDS }), 'Vitals');
  await pressControl(page, 'button', 'Previous day');
  await getChart(page, /^Heart rate, Yesterday/).click();
  await app.captureScene('vitals-heart-day');

  await pressControl(page, 'radio', 'Week');
  await pressControl(page, 'button', 'How to read this chart');
  await getChart(page, /^Heart rate, .* to /).click();
  await app.captureScene('vitals-heart-week');

  await pressControl(page, 'tab', 'SpO₂, blood oxygen');
  await pressControl(page, 'radio', 'Month');
  await expect(getChart(page, /^Blood oxygen, \w+ \d{4}/)).toBeVisible();
  await app.captureScene('vitals-oxygen-month');
});

test('sleep trends', async ({ page, app, server }) => {
  const patient = await server.createPatient({ seeds: ['vitals'] });
  await app.open(patient, 'Vitals', { kind: 'sleep' });
  await pressControl(page, 'button', 'Previous night');
  await expect(getChart(page, /^Sleep, \w{3} \d+ to/)).toBeVisible();
  await app.captureScene('vitals-sleep-night');

  await pressControl(page, 'radio', 'Week');
  await expect(getChart(page, /^Sleep, \d.* to /)).toBeVisible();
  await app.captureScene('vitals-sleep-week');
});

test('trend states', async ({ page, app, server }) => {
  const patient = await server.createPatient();
  await app.open(patient, 'Vitals');
  await expect(page.getByText('No readings today')).toBeVisible();
  await app.captureScene('vitals-no-ring');

  const device = { bleId: 'ring-1', model: 'Colmi R02' };
  const { id: deviceId } = await server.post('/devices', device, patient);
  const now = new Date().toISOString();
  const readings = [{ kind: 'spo2', value: 97, startAt: now, endAt: now }];
  await server.post('/readings', { deviceId, readings }, patient);
  await pressControl(page, 'tab', 'SpO₂, blood oxygen');
  await expect(getChart(page, /97 percent/)).toBeVisible();
  await app.captureScene('vitals-one-reading');

  await app.stallRequests('/trends*');
  await pressControl(page, 'radio', 'Week');
  await app.captureScene('vitals-loading');

  await app.failRequests('/trends*');
  await pressControl(page, 'radio', 'Month');
  await expect(page.getByText('We couldn’t load this chart')).toBeVisible();
  await app.captureScene('vitals-error');

  await pressControl(page, 'radio', 'Day');
  await app.setOffline(true);
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await app.captureScene('vitals-offline');
});

test('a day with a gap', async ({ page, app, server }) => {
  const patient = await server.createPatient();
  const device = { bleId: 'ring-1', model: 'Colmi R02' };
  const { id: deviceId } = await server.post('/devices', device, patient);
  const yesterdayStart = new Date().setUTCHours(-24, 0, 0, 0);
  const readings = Array.from({ length: 288 }, (_, index) => {
    const at = new Date(yesterdayStart + index * 5 * 60_000).toISOString();
    const value = Math.round(
      72 - 12 * Math.cos(index / 45) + 5 * Math.sin(index * 2),
    );
    return { kind: 'hr', value, startAt: at, endAt: at };
  }).filter((_, index) => index < 156 || index > 196);
  await server.post('/readings', { deviceId, readings }, patient);

  await app.open(patient, 'Vitals');
  await pressControl(page, 'button', 'Show the latest readings');
  await expect(page.getByText('No data', { exact: true })).toBeVisible();
  await app.captureScene('vitals-gap');
});

test('report screens', async ({ page, app, server }) => {
  const patient = await server.createPatient({ seeds: SEEDS });
  const report = await findReport(server, patient, 'week');
  const measuredAt = `${report.to}T09:00:00Z`;
  const reading = { kind: 'blood_pressure', systolic: 184, diastolic: 101 };
  await server.post('/measurements', { ...reading, measuredAt }, patient);
  await server.runJob('generate_reports');

  await app.open(patient, 'Reports');
  await expect(page.getByText(/^Week of/).first()).toBeVisible();
  await app.captureScene('reports');

  await app.navigate('ReportDetail', { reportId: report.id });
  await expect(page.getByText('What this means')).toBeVisible();
  await app.captureScene('report-detail');

  await pressControl(page, 'button', 'Share with family');
  await expect(page.getByText('Invite someone first')).toBeVisible();
  await app.captureScene('report-invite');
});

test('report states', async ({ page, app, server }) => {
  await withFailingExplanations(server, async () => {
    const patient = await server.createPatient({
      seeds: ['vitals', 'reports'],
    });
    const report = await findReport(server, patient, 'day');
    await app.open(patient, 'ReportDetail', { reportId: report.id });
    await expect(page.getByText('Explanation unavailable')).toBeVisible();
    await app.captureScene('report-without-explanation');
  });

  await app.setOffline(true);
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await app.captureScene('report-offline');
});

test('a report without ring data', async ({ page, app, server }) => {
  const seeds = ['measurements', 'reports'];
  const patient = await server.createPatient({ seeds });
  const report = await findReport(server, patient, 'week');
  await app.open(patient, 'ReportDetail', { reportId: report.id });
  await expect(page.getByText('Not enough data')).toBeVisible();
  await app.captureScene('report-not-enough-data');
});

test('no reports', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Reports');
  await expect(page.getByText('No reports yet')).toBeVisible();
  await app.captureScene('reports-empty');
});

test('a relative’s vitals', async ({ page, app, server }) => {
  const timeZone = 'Asia/Shanghai';
  const patient = await server.createPatient({
    name: 'Maximiliana Wolfeschlegelstein',
    seeds: SEEDS,
    timeZone,
  });
  const viewer = await createViewerOf(server, patient, ['vitals', 'reports']);
  await app.open(viewer, 'SharedVitals', { ownerId: patient.profile.id });
  await expect(getChart(page, /^Heart rate, Today/)).toBeVisible();
  await app.captureScene('shared-vitals');
});
