import { createTestServices } from '../../test/createTestServices';
import { buildFollowUp } from '../../test/fakes/api/care';
import { HOUR_MS } from '../utils/timeUnits';
import {
  buildFollowUpReminders,
  refreshFollowUpReminders,
} from './followUpReminders';

const NOW = Date.parse('2026-03-03T09:00:00Z');

const buildDueIn = hourCount =>
  buildFollowUp({
    dueAt: new Date(NOW + hourCount * HOUR_MS).toISOString(),
    title: 'Diabetes review',
  });
const listHoursFromNow = reminders =>
  reminders.map(({ at }) => (at - NOW) / HOUR_MS);

test('a reminder comes an hour ahead, or on time when less than an hour is left', () => {
  const reminders = buildFollowUpReminders([-0.5, 0.5, 3].map(buildDueIn), NOW);

  expect(listHoursFromNow(reminders)).toEqual([0.5, 2]);
});

test('only the six soonest follow-ups get a reminder', () => {
  const followUps = [2, 3, 4, 5, 6, 7, 8].map(buildDueIn);

  expect(listHoursFromNow(buildFollowUpReminders(followUps, NOW))).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});

test('the lock-screen text omits the title of the follow-up', () => {
  const [{ title, body }] = buildFollowUpReminders([buildDueIn(3)], NOW);

  expect(`${title} ${body}`).not.toContain('Diabetes');
});

test('a refresh replaces obsolete follow-up reminders and keeps other notifications', async () => {
  const { services, api } = await createTestServices();
  const { notifications } = services;
  const at = new Date(Date.now() + HOUR_MS);
  await notifications.schedule({
    id: 'dose:1',
    title: '',
    body: '',
    channel: 'reminders',
    at,
  });
  api.state.followUps = [buildFollowUp()];
  await refreshFollowUpReminders(services);

  api.state.followUps = [buildFollowUp()];
  await refreshFollowUpReminders(services);

  const scheduledIds = (await notifications.listScheduled()).map(
    ({ id }) => id,
  );
  expect(scheduledIds).toEqual([
    'dose:1',
    `follow-up:${api.state.followUps[0].id}`,
  ]);
});
