import { formatAge } from '../../utils/dates';
import { formatCount, formatList } from '../../utils/text';

// The ring uploads several times an hour, so older data cannot show that someone is all right.
const RECENT_READING_MS = 6 * 60 * 60_000;

const getStatus = (patient, now) => {
  const { scopes, lastReadingAt, openAlertCount, acknowledgedAlertCount } =
    patient;
  if (openAlertCount > 0) {
    const label = formatCount(openAlertCount, 'new alert');
    return { label, icon: 'alert', tone: 'danger' };
  }
  if (acknowledgedAlertCount > 0) {
    return { label: 'Alert acknowledged', icon: 'eye-check', tone: 'accent' };
  }
  const hasRecentReading =
    lastReadingAt !== null && now - new Date(lastReadingAt) < RECENT_READING_MS;
  if (scopes.includes('vitals') && !hasRecentReading) {
    return { label: 'No recent readings', icon: 'help-circle', tone: 'accent' };
  }
  if (scopes.includes('alerts')) {
    return { label: 'No alerts', icon: 'check', tone: 'primary' };
  }
  return hasRecentReading
    ? { label: 'Ring is working', icon: 'sync', tone: 'neutral' }
    : null;
};

/**
 * Returns the status pill, or null when nothing shared supports one, and the age of the data.
 * @param {import('../../api/schema').SharedPatient} patient
 * @param {number} now
 */
export const describeSharedPatient = (patient, now) => ({
  status: getStatus(patient, now),
  detail: patient.lastReadingAt
    ? `Latest reading ${formatAge(patient.lastReadingAt, patient.timeZone, now)}`
    : `Shares ${formatList(patient.scopes)} with you`,
});
