import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const FOREGROUND_PROBE_INTERVAL_MS = 4000;
const BACKGROUND_PROBE_INTERVAL_MS = 60_000;

/**
 * Feeds react-query's `onlineManager` and `focusManager`. The app is online when the phone has a
 * network and the server answers; `checkHealth` rejects when it does not.
 */
export const createConnectivity = ({ checkHealth }) => {
  let hasNetwork = true;
  let isProbing = false;
  let isStopped = false;
  let probeTimer;

  /** One failed request can be a slow route, so only a failed health check means offline. */
  const probeServer = async () => {
    if (isProbing || isStopped || !hasNetwork) {
      return;
    }
    isProbing = true;
    clearTimeout(probeTimer);
    const isReachable = await checkHealth().then(
      () => true,
      () => false,
    );
    isProbing = false;
    if (isStopped) {
      return;
    }
    onlineManager.setOnline(hasNetwork && isReachable);
    if (!isReachable) {
      const isInBackground = AppState.currentState === 'background';
      probeTimer = setTimeout(
        probeServer,
        isInBackground
          ? BACKGROUND_PROBE_INTERVAL_MS
          : FOREGROUND_PROBE_INTERVAL_MS,
      );
    }
  };

  // NetInfo's own reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) {
      onlineManager.setOnline(false);
    } else if (!onlineManager.isOnline()) {
      probeServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active' && !onlineManager.isOnline()) {
      probeServer();
    }
  });

  return {
    probeServer,
    stop: () => {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribeNetInfo();
      appStateSubscription.remove();
    },
  };
};
