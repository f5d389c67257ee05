import { focusManager, onlineManager } from '@tanstack/react-query';
import { renewToken, revokeToken } from '../api/auth';
import { checkHealth } from '../api/config';
import { createHttpClient } from '../api/httpClient';
import { fetchProfile } from '../api/profile';
import { createSocket } from '../api/socket';
import { createStore } from '../store/createStore';
import { ApiError } from '../utils/errors';
import { createConnectivity } from './connectivity';
import { createDoseLog } from './doseLog';
import { createMeasurementLog } from './measurementLog';
import { createOutbox } from './outbox';
import { createPushService } from './PushService';
import { createQueryCacheHandler, createQueryClient } from './queryCache';
import { refreshQueries } from './refreshQueries';
import { createRingService } from './ring/RingService';
import { createSession } from './session';
import { createSignedOutNotifier } from './signedOutNotification';
import { cacheMessage } from './threadCache';

const RING_QUERY_KEYS = [['home'], ['trends'], ['alerts']];

/**
 * Builds the services of one JavaScript runtime. It needs no React, so a background run can use it.
 * Await `ready` before reading the session.
 * @param {import('./interfaces').Adapters} adapters
 * @param {{apiUrl: string}} config
 * @param {{httpAdapter?: import('axios').AxiosAdapter, openSocket?: typeof import('socket.io-client').io, ring?: import('./ring/RingService').RingService}} [transports] Default to the network and Bluetooth.
 */
export const createServices = (adapters, config, transports = {}) => {
  const { crashReporter, notifications, secureStorage } = adapters;

  // A failed request is an expected condition, and its message may hold personal data.
  const reportError = error => {
    if (!(error instanceof ApiError)) {
      crashReporter.notify(error);
    }
  };

  const { store, persistor, rehydrated } = createStore();
  const queryClient = createQueryClient();
  const connectivity = createConnectivity({
    checkHealth: () => checkHealth(http),
  });
  const session = createSession({
    store,
    persistor,
    rehydrated,
    secureStorage,
    reportError,
    authApi: {
      renewToken: () => renewToken(http),
      revokeToken: token => revokeToken(http, token),
    },
  });
  const http = createHttpClient({
    apiUrl: config.apiUrl,
    session,
    onUnreachable: connectivity.probeIfOnline,
    adapter: transports.httpAdapter,
  });
  const socket = createSocket({
    apiUrl: config.apiUrl,
    getToken: session.getToken,
    // A revoked session answers this request with 401, which signs the app out.
    onRejected: () => fetchProfile(http).catch(reportError),
    openSocket: transports.openSocket,
  });
  const push = createPushService({
    http,
    socket,
    store,
    persistor,
    notifications,
    reportError,
  });

  const ring =
    transports.ring ??
    createRingService({
      adapters,
      http,
      onServerChange: () =>
        RING_QUERY_KEYS.forEach(queryKey =>
          refreshQueries(queryClient, queryKey),
        ),
    });

  const outbox = createOutbox({
    http,
    store,
    persistor,
    imagePicker: adapters.imagePicker,
    onDelivered: (threadPath, message) =>
      cacheMessage(queryClient, threadPath, message),
    reportError,
  });

  const doseLog = createDoseLog({ http, store, persistor, reportError });

  const measurementLog = createMeasurementLog({
    http,
    store,
    persistor,
    queryClient,
    reportError,
  });

  const catchUp = () => {
    session.revokePendingTokens().catch(reportError);
    if (session.getUserId()) {
      outbox.flush();
      doseLog.flush();
      measurementLog.flush();
      push.catchUp().catch(reportError);
      session.renewTokenIfDue().catch(reportError);
    }
  };

  const subscriptions = [
    push.register(),
    socket.on('connect', () => {
      connectivity.probeIfOffline();
      queryClient.invalidateQueries();
      catchUp();
    }),
    socket.on('message:new', ({ threadPath, message }) =>
      cacheMessage(queryClient, threadPath, message),
    ),
    socket.on('connect_error', connectivity.probeIfOnline),
    focusManager.subscribe(isFocused => isFocused && catchUp()),
    onlineManager.subscribe(isOnline => isOnline && catchUp()),
    onlineManager.subscribe(isOnline => isOnline && ring.sync()),
  ];

  session.addAccountHandler(createQueryCacheHandler(queryClient));
  session.addAccountHandler({
    start: userId => crashReporter.setUserId(userId),
    stop: () => crashReporter.setUserId(null),
  });
  session.addAccountHandler({ start: socket.connect, stop: socket.disconnect });
  session.addAccountHandler({
    start: ring.setAccount,
    stop: () => ring.setAccount(null),
    clear: ring.clearAccountData,
    countUnsent: () => ring.getState().unsentCount,
  });
  session.addAccountHandler(outbox);
  session.addAccountHandler(doseLog);
  session.addAccountHandler(measurementLog);
  session.addAccountHandler({ stop: () => notifications.cancelAll() });
  session.addAccountHandler(createSignedOutNotifier(notifications));

  session.revokePendingTokens().catch(reportError);

  return {
    ...adapters,
    config,
    connectivity,
    doseLog,
    http,
    measurementLog,
    outbox,
    persistor,
    push,
    queryClient,
    reportError,
    ring,
    session,
    socket,
    store,
    ready: session.restore(),
    /** Releases the timers, listeners and connections. */
    dispose: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      connectivity.stop();
      outbox.stop();
      doseLog.stop();
      measurementLog.stop();
      ring.setAccount(null);
      socket.disconnect();
      queryClient.clear();
    },
  };
};
