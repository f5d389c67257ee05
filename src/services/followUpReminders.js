import { fetchPlannedFollowUps } from '../api/followUps';
import { formatTime } from '../utils/dates';
import { HOUR_MS } from '../utils/timeUnits';

/** @import {FollowUp} from '../api/schema' */

const ID_PREFIX = 'follow-up:';
// iOS keeps 64 pending notifications per app, and medicine reminders use the rest.
const MAX_REMINDER_COUNT = 6;
const LEAD_TIME_MS = HOUR_MS;

// The text appears on the lock screen, so it omits the follow-up's own title.
const TEXTS = {
  call: time => ({
    title: `Follow-up call at ${time}`,
    body: 'Your health manager will call you. Please keep your phone close.',
  }),
  review: time => ({
    title: `Follow-up review at ${time}`,
    body: 'Open Ringwell to see what to have ready.',
  }),
  education: () => ({
    title: 'An article is waiting for you',
    body: 'Your health manager chose it for you. It takes a few minutes.',
  }),
};

/**
 * Returns the reminders of the soonest `followUps`: an hour ahead, or at the due time when less
 * than an hour is left.
 * @param {FollowUp[]} followUps Planned items, soonest first.
 */
export const buildFollowUpReminders = (followUps, now) =>
  followUps
    .filter(({ dueAt }) => Date.parse(dueAt) > now)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, kind, dueAt }) => {
      const dueTime = Date.parse(dueAt);
      const leadTimeMs = dueTime - LEAD_TIME_MS > now ? LEAD_TIME_MS : 0;
      return {
        ...TEXTS[kind](formatTime(dueAt)),
        id: `${ID_PREFIX}${id}`,
        at: new Date(dueTime - leadTimeMs),
        channel: 'reminders',
        data: { kind: 'follow_up', followUpId: id },
      };
    });

/** Makes the scheduled follow-up reminders match the planned `followUps`. */
export const scheduleFollowUpReminders = async (
  { notifications, session },
  followUps,
) => {
  const userId = session.getUserId();
  const scheduled = await notifications.listScheduled();
  if (userId !== session.getUserId()) {
    return;
  }
  const reminders = buildFollowUpReminders(followUps, Date.now());
  const obsoleteReminders = scheduled.filter(
    ({ id }) =>
      id.startsWith(ID_PREFIX) &&
      !reminders.some(reminder => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteReminders.map(({ id }) => notifications.cancel(id)),
    ...reminders.map(reminder => notifications.schedule(reminder)),
  ]);
};

/** Fetches the plan and schedules its reminders, for a background run. */
export const refreshFollowUpReminders = async services => {
  const { items } = await fetchPlannedFollowUps(services.http);
  await scheduleFollowUpReminders(services, items);
};
