import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/buttons';
import { buildReport, buildStats } from '../../../test/fakes/api/reports';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import ReportDetailScreen from './ReportDetailScreen';

const OWNER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const renderReport = async (overrides, { ownerId, alerts = [] } = {}) => {
  const report = buildReport(overrides);
  const context = await renderScreen(ReportDetailScreen, {
    params: { reportId: report.id, ownerId },
    setUp: ({ api }) =>
      Object.assign(api.state, { reports: [report], reportAlerts: alerts }),
  });
  await screen.findByText('6 to 12 January 2025');
  return context;
};

test('a report shows its explanation, and the disclaimer once', async () => {
  await renderReport();

  expect(screen.getByText('Your heart rate was steady.')).toBeOnTheScreen();
  expect(screen.getAllByText(/For reference only/)).toHaveLength(1);
});

test('the change from the previous period is stated in words', async () => {
  const comparison = { previousAvg: 394, change: 'higher' };
  await renderReport({
    stats: { sleep: buildStats(354, 414, 468, comparison) },
  });

  expect(
    screen.getByText('20 min more than the week before'),
  ).toBeOnTheScreen();
});

test('a report without enough data gives no reassurance', async () => {
  await renderReport({ hasEnoughData: false, aiText: '', stats: { hr: null } });

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  expect(screen.queryByText(/No alerts|Explanation unavailable/)).toBeNull();
});

test('sharing offers an invitation when no viewer has the reports scope', async () => {
  const { api, user, getOpenedRoute } = await renderReport();
  api.post('/reports/<reportId>/share', () =>
    abort(409, 'no_report_viewers', 'Nobody can see your reports.'),
  );

  await pressButton(user, 'Share with family');
  await user.press(await screen.findByText('Invite family'));

  expect(getOpenedRoute().name).toBe('InviteFamily');
});

test('offline, the share sheet still receives the report as text', async () => {
  const { user, adapters, setOnline } = await renderReport();
  await setOnline(false);

  await pressButton(user, 'Send with another app');

  expect(
    screen.getByRole('button', { name: 'Share with family' }),
  ).toBeDisabled();
  expect(adapters.share.getState().sharedItems[0].message).toMatch(
    /Heart rate: 71 bpm on average \(51 to 108 bpm\)[\s\S]*For reference only\.$/,
  );
});

test('a viewer without the alerts scope sees no alerts line and cannot share', async () => {
  await renderReport({}, { ownerId: OWNER_ID, alerts: null });

  expect(screen.getByText('What Ruth was told')).toBeOnTheScreen();
  expect(screen.queryByText(/alerts|Share with family/i)).toBeNull();
});
