import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 4000;

/**
 * Feeds react-query's `onlineManager` and `focusManager`. The app is online when the phone has a
 * network and the server answers; `checkHealth` rejects when it does not. While offline, the
 * check repeats in the foreground only.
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
    if (!isReachable && AppState.currentState !== 'background') {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  };

  const probeIfOnline = () => onlineManager.isOnline() && probeServer();
  const probeIfOffline = () => !onlineManager.isOnline() && probeServer();

  // NetInfo's own reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) {
      onlineManager.setOnline(false);
    } else {
      probeIfOffline();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      probeIfOffline();
    }
  });

  return {
    probeIfOffline,
    probeIfOnline,
    stop: () => {
      isStopped = true;
      clearTimeout(probeTimer);
      unsubscribeNetInfo();
      appStateSubscription.remove();
    },
  };
};
