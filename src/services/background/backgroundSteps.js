import { refreshDoseReminders } from '../doseReminders';
import { refreshFollowUpReminders } from '../followUpReminders';

const showNotifications = ({ push }) => push.catchUp();

const syncRing = async services => {
  await services.ring.sync();
  // The upload may have raised an alert.
  await showNotifications(services);
};

// A send queue runs only while online, and nothing else checks that in the background.
const flushSendQueues = async ({ connectivity, measurementLog, outbox }) => {
  await connectivity.probeIfOffline();
  await Promise.all([measurementLog.flush(), outbox.flush()]);
};

const renewToken = ({ session }) => session.renewTokenIfDue();

/**
 * The work of a background run. Each step receives the services, and runs only
 * while an account is signed in. Steps run concurrently, because iOS ends a run
 * after about 30 seconds and a ring sync can take longer.
 * @type {Array<(services: object) => Promise<unknown>>}
 */
export const backgroundSteps = [
  showNotifications,
  syncRing,
  flushSendQueues,
  refreshDoseReminders,
  refreshFollowUpReminders,
  renewToken,
];
