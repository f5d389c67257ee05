import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/buttons';
import { buildPoint, buildStats } from '../../../test/fakes/api/reports';
import { renderScreen } from '../../../test/renderScreen';
import { listOxygenDips } from '../../content/trends';
import { addDays, toLocalDate } from '../../utils/dates';
import SharedVitalsScreen from './SharedVitalsScreen';
import VitalsScreen from './VitalsScreen';

const OWNER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const TODAY = toLocalDate(Date.now(), 'UTC');
const YESTERDAY = addDays(TODAY, -1);

const buildHeartRateDay = (date, overrides) => ({
  [`hr day ${date}`]: {
    points: [
      buildPoint(`${date}T01:00:00Z`, 58),
      buildPoint(`${date}T22:30:00Z`, 91),
    ],
    stats: buildStats(52, 73, 102, { previousAvg: 69, change: 'higher' }),
    ...overrides,
  },
});

const renderVitals = (trends, params) =>
  renderScreen(VitalsScreen, {
    params,
    setUp: ({ api }) => Object.assign(api.state.trends, trends),
  });

test('dragging across the chart shows the nearest value and its time', async () => {
  await renderVitals(buildHeartRateDay(TODAY));
  const chart = await screen.findByRole('img');

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(screen.getByText('58 bpm · 1:00 am')).toBeOnTheScreen();

  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 2000 } });
  expect(screen.getByText('91 bpm · 10:30 pm')).toBeOnTheScreen();
});

test('a finished day is compared with the day before in words', async () => {
  const { user } = await renderVitals(buildHeartRateDay(YESTERDAY));

  await pressButton(user, 'Previous day');

  expect(
    await screen.findByText('4 bpm higher than the day before'),
  ).toBeOnTheScreen();
});

test('read-aloud spells out units and does not judge an unfinished day', async () => {
  const { user, adapters } = await renderVitals(buildHeartRateDay(TODAY));
  await screen.findByRole('img');

  await pressButton(user, 'Read aloud');

  expect(adapters.speech.getState().spokenTexts).toEqual([
    'Heart rate, Today: average 73 beats per minute, lowest 52 beats per minute, highest 102 beats per minute. Yesterday’s average was 69 beats per minute.',
  ]);
});

test('personal limits are shown with the doctor who set them', async () => {
  const limits = { low: 40, high: 130, setByName: 'Dr. Ada Okafor' };
  await renderVitals(buildHeartRateDay(TODAY, { limits }));

  expect(
    await screen.findByText(
      'Dr. Ada Okafor set the alert limits: 40 bpm and 130 bpm',
    ),
  ).toBeOnTheScreen();
});

test('an empty day leads to the latest readings', async () => {
  const latestDate = addDays(TODAY, -20);
  const { user } = await renderVitals({
    [`hr day ${TODAY}`]: { latestDate },
    ...buildHeartRateDay(latestDate),
  });

  await user.press(await screen.findByText('Show the latest readings'));

  expect(await screen.findByRole('img')).toBeOnTheScreen();
});

test('a nap is listed apart from the night', async () => {
  const buildPeriod = (startTime, endTime, minutes, isNap) => {
    const startAt = `${TODAY}T${startTime}:00Z`;
    const endAt = `${TODAY}T${endTime}:00Z`;
    return {
      startAt,
      endAt,
      isNap,
      minutesAsleep: minutes,
      stageMinutes: { awake: 0, light: minutes, deep: 0, rem: 0 },
      segments: [{ stage: 'light', startAt, endAt }],
    };
  };
  const trend = {
    stats: buildStats(450, 450, 450, { count: 1 }),
    sleepPeriods: [
      buildPeriod('00:00', '07:30', 450, false),
      buildPeriod('13:00', '13:40', 40, true),
    ],
  };

  await renderVitals({ [`sleep day ${TODAY}`]: trend }, { kind: 'sleep' });

  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Sleep, Last night: 7 hours 30 minutes.',
  );
  expect(screen.getByText('Nap: 40 min, 1:00 pm to 1:40 pm')).toBeOnTheScreen();
});

test('a viewer gets the patient’s today, and nothing beyond the shared scopes', async () => {
  const timeZone = 'Pacific/Kiritimati';
  const { api } = await renderScreen(SharedVitalsScreen, {
    params: { ownerId: OWNER_ID, kind: 'spo2' },
    setUp: context =>
      Object.assign(context.api.state.sharedPatient, {
        timeZone,
        scopes: ['vitals'],
      }),
  });

  await screen.findByText('No readings today');

  const [request] = api.findRequests(
    'GET',
    `/shared-patients/${OWNER_ID}/trends`,
  );
  expect(request.query.date).toBe(toLocalDate(Date.now(), timeZone));
  expect(screen.queryByText(/Reports|Add a reading|Pair/)).toBeNull();
});

test('only a lowest reading under the oxygen limit is marked', () => {
  const at = '2026-03-09T00:00:00Z';
  const points = [90, 87].map(min => buildPoint(at, 96, { min }));

  expect(listOxygenDips({ kind: 'spo2', limits: { low: 90 }, points })).toEqual(
    [{ at: Date.parse(at), value: 87 }],
  );
});
