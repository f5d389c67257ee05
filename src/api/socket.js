import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 15_000;
const REJECTED_RETRY_MS = 5000;

/**
 * Creates the Socket.IO connection, closed until `connect()`. Listeners outlive a session.
 * @param {object} options
 * @param {() => Promise<string | null>} options.getToken
 * @param {() => void} options.onRejected Called when the server refuses or closes the connection.
 * @param {typeof io} [options.openSocket]
 */
export const createSocket = ({
  apiUrl,
  getToken,
  onRejected,
  openSocket = io,
}) => {
  const [, origin, basePath] = apiUrl.match(/^(\w+:\/\/[^/]+)(.*?)\/?$/);
  const socket = openSocket(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: async sendAuth =>
      sendAuth({ token: await getToken().catch(() => null) }),
  });
  let isEnabled = false;
  let retryTimer;

  // Socket.IO reconnects by itself after a transport failure, but not after a rejection.
  const handleClose = () => {
    if (isEnabled && !socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), REJECTED_RETRY_MS);
      onRejected();
    }
  };
  socket.on('disconnect', handleClose);
  socket.on('connect_error', handleClose);

  return {
    isConnected: () => socket.connected,
    connect: () => {
      isEnabled = true;
      socket.connect();
    },
    disconnect: () => {
      isEnabled = false;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    /** Returns the unsubscribe function. */
    on: (event, listener) => {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
  };
};
