import { AppState } from 'react-native';
import { isPairedOnThisPhone } from '../ring/RingService';
import { backgroundSteps } from './backgroundSteps';

const FOREGROUND_NOTICE = {
  title: 'Ringwell is syncing with your ring',
  body: 'Keep your phone nearby. Your readings are collected automatically.',
};

const isAppActive = () => AppState.currentState === 'active';

const runBackgroundSteps = async services => {
  const { persistor, ready, reportError, session } = services;
  await ready;
  if (session.getUserId()) {
    await Promise.all(
      backgroundSteps.map(step => step(services).catch(reportError)),
    );
    // The system may suspend the process as soon as the run resolves.
    await session.waitForTransitions();
    await persistor.flush();
  }
  await session.revokePendingTokens().catch(reportError);
};

// Android 12 and later refuse to start a foreground service from the background,
// so it starts, or restarts, whenever the app is active with a paired ring.
const watchForegroundService = ({ backgroundTasks, reportError, ring }) => {
  let isPaired = false;

  const startServiceIfAllowed = () => {
    if (isPaired && isAppActive()) {
      backgroundTasks
        .startForegroundService(FOREGROUND_NOTICE)
        .catch(reportError);
    }
  };

  const handleRingChange = () => {
    const wasPaired = isPaired;
    isPaired = isPairedOnThisPhone(ring.getState());
    if (isPaired && !wasPaired) {
      startServiceIfAllowed();
    } else if (wasPaired && !isPaired) {
      backgroundTasks.stopForegroundService().catch(reportError);
    }
  };

  AppState.addEventListener('change', startServiceIfAllowed);
  ring.subscribe(handleRingChange);
  handleRingChange();
};

// When the ring wakes a suspended app, the socket is closed and cannot deliver
// the alert that the upload raises.
const watchBackgroundUploads = ({ push, reportError, ring }) => {
  let previousUnsentCount = ring.getState().unsentCount;

  ring.subscribe(() => {
    const { status, unsentCount } = ring.getState();
    const hasUploaded =
      status !== 'loading' && unsentCount < previousUnsentCount;
    previousUnsentCount = unsentCount;
    if (hasUploaded && !isAppActive()) {
      push.catchUp().catch(reportError);
    }
  });
};

/**
 * Keeps syncing and notifying while the app is not in the foreground. Call it
 * once, while the entry point is evaluated: a headless launch renders nothing.
 * @param {object} services The result of `createServices`.
 */
export const startBackgroundSync = services => {
  services.backgroundTasks
    .registerPeriodicTask(() => runBackgroundSteps(services))
    .catch(services.reportError);
  watchForegroundService(services);
  watchBackgroundUploads(services);
};
