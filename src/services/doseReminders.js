import { onlineManager } from '@tanstack/react-query';
import { fetchMedications } from '../api/medications';
import { formatDoseTime } from '../content/medications';
import { selectDoseRecordsByKey } from '../store/doseRecordsSlice';
import { addDays, getDeviceTimeZone, toLocalDate } from '../utils/dates';
import { buildDosePlan, listDoses } from '../utils/doses';
import { formatCount } from '../utils/text';
import { toZonedInstant } from '../utils/zonedTime';
import { createMutex } from './taskScheduling';

export const MEDICATIONS_KEY = ['medications', 'list'];

const ID_PREFIX = 'dose:';
// iOS keeps 64 pending notifications per app, and follow-up reminders use the rest.
const MAX_REMINDER_COUNT = 50;
const HORIZON_DAY_COUNT = 90;

const runExclusive = createMutex();

export const getMedicationsQueryOptions = http => ({
  queryKey: MEDICATIONS_KEY,
  queryFn: () => fetchMedications(http),
  meta: { persist: true },
});

/** Returns one `{id, at, time, openCount}` per instant of `date` at which a dose is due. */
const listDoseMoments = (plan, date, today, timeZone) => {
  const momentsById = new Map();
  listDoses(plan, date, today).forEach(({ time, status }) => {
    const at = toZonedInstant(date, time, timeZone);
    const id = `${ID_PREFIX}${at.toISOString()}`;
    const openCount =
      (momentsById.get(id)?.openCount ?? 0) + Number(status === 'open');
    momentsById.set(id, { id, at, time, openCount });
  });
  return [...momentsById.values()];
};

// The text appears on the lock screen, so it names no medicine.
const buildReminder = ({ id, at, time, openCount }, isLast) => ({
  id,
  at,
  title: `Time for your ${formatDoseTime(time)} ${openCount === 1 ? 'medicine' : 'medicines'}`,
  body: isLast
    ? 'Open Ringwell now to keep your reminders coming.'
    : `${formatCount(openCount, 'medicine')} to take. Tap to see which.`,
  channel: 'reminders',
  data: { kind: 'dose' },
});

/**
 * Returns the next `reminders`, and from yesterday and today the ids of the answered ones and of
 * the overdue ones, which Android may still be about to deliver.
 * @param {import('../utils/doses').DosePlan} plan
 */
export const planDoseReminders = (plan, timeZone, now) => {
  const today = toLocalDate(now, timeZone);
  const isUpcoming = ({ at, openCount }) => openCount > 0 && at > now;
  const recentMoments = [addDays(today, -1), today].flatMap(date =>
    listDoseMoments(plan, date, today, timeZone),
  );
  const upcoming = recentMoments.filter(isUpcoming);
  for (
    let dayOffset = 1;
    dayOffset <= HORIZON_DAY_COUNT && upcoming.length < MAX_REMINDER_COUNT;
    dayOffset += 1
  ) {
    const date = addDays(today, dayOffset);
    upcoming.push(
      ...listDoseMoments(plan, date, today, timeZone).filter(isUpcoming),
    );
  }
  const listIds = predicate =>
    recentMoments.filter(predicate).map(({ id }) => id);
  return {
    reminders: upcoming
      .slice(0, MAX_REMINDER_COUNT)
      .map((moment, index, moments) =>
        buildReminder(moment, index === moments.length - 1),
      ),
    answeredIds: listIds(({ openCount }) => openCount === 0),
    overdueIds: listIds(({ at, openCount }) => openCount > 0 && at <= now),
  };
};

/**
 * Makes the pending reminders match the cached schedules, in the phone's current time zone. Every
 * reminder is scheduled again, since Android drops alarms when the exact-alarm permission changes.
 */
export const scheduleDoseReminders = ({
  notifications,
  queryClient,
  session,
  store,
}) =>
  runExclusive(async () => {
    const userId = session.getUserId();
    const isSameAccount = () => userId && userId === session.getUserId();
    const scheduled = await notifications.listScheduled();
    const list = queryClient.getQueryData(MEDICATIONS_KEY);
    if (!list || !isSameAccount()) {
      return;
    }
    const { reminders, answeredIds, overdueIds } = planDoseReminders(
      buildDosePlan(list, selectDoseRecordsByKey(store.getState())),
      getDeviceTimeZone(),
      Date.now(),
    );
    const keptIds = new Set([...overdueIds, ...reminders.map(({ id }) => id)]);
    const obsoleteIds = scheduled
      .map(({ id }) => id)
      .filter(id => id.startsWith(ID_PREFIX) && !keptIds.has(id));
    // Cancelling comes first, so that the count never passes the limit.
    await Promise.all(
      [...obsoleteIds, ...answeredIds].map(id => notifications.cancel(id)),
    );
    if (isSameAccount()) {
      await Promise.all(
        reminders
          .filter(({ at }) => at > Date.now())
          .map(reminder => notifications.schedule(reminder)),
      );
    }
  });

/** For a background run: schedules from the cache, then from the server when it can be reached. */
export const refreshDoseReminders = async services => {
  await scheduleDoseReminders(services);
  if (onlineManager.isOnline()) {
    await services.doseLog.flush();
    await services.queryClient.fetchQuery({
      ...getMedicationsQueryOptions(services.http),
      networkMode: 'always',
      retry: false,
    });
    await scheduleDoseReminders(services);
  }
};
