/** @import {FollowUpSummary} from '../api/schema' */
import { formatDay, formatTime } from '../utils/dates';

export const FOLLOW_UP_KINDS = {
  call: { icon: 'phone-outline', tone: 'primary' },
  review: { icon: 'clipboard-check-outline', tone: 'bloodOxygen' },
  education: { icon: 'book-open-variant', tone: 'sleep' },
};

const STATUSES = {
  planned: { label: 'Planned', icon: 'calendar-clock', tone: 'accent' },
  done: { label: 'Done', icon: 'check-circle', tone: 'primary' },
  missed: { label: 'Missed', icon: 'alert-circle-outline', tone: 'danger' },
};
const ARTICLE_STATUSES = {
  planned: {
    ...STATUSES.planned,
    label: 'To read',
    icon: 'book-clock-outline',
  },
  done: { ...STATUSES.done, label: 'Read' },
  missed: STATUSES.missed,
};

/** @param {FollowUpSummary} followUp */
export const getFollowUpStatus = ({ kind, state }) =>
  (kind === 'education' ? ARTICLE_STATUSES : STATUSES)[state];

/**
 * Formats as "Thursday at 10:00 am", or "Read by Thursday" for a planned article.
 * @param {FollowUpSummary} followUp
 */
export const formatFollowUpTime = ({ kind, state, dueAt }, timeZone) => {
  const day = formatDay(dueAt, timeZone);
  if (kind !== 'education') {
    return `${day} at ${formatTime(dueAt, timeZone)}`;
  }
  if (state === 'done') {
    return day;
  }
  const dayInSentence = day.replace(/^(Today|Tomorrow|Yesterday)$/, name =>
    name.toLowerCase(),
  );
  return `${state === 'planned' ? 'Read by' : 'Was due'} ${dayInSentence}`;
};
