import { fetchNotifications } from '../api/notifications';
import { notificationShown } from '../store/notificationsSlice';

const CATCH_UP_LIMIT = 50;

/**
 * Shows each server notification once, whether it arrives on the socket or is found by `catchUp`.
 * @typedef {object} PushService
 * @property {() => () => void} register Starts listening to the socket; returns the function that stops.
 * @property {(listener: (notification: object) => void) => () => void} onMessage Called once per new notification.
 * @property {() => Promise<void>} catchUp Shows the notifications that were missed; rejects when the request fails.
 * @property {() => Promise<string>} requestPermission Prompts; explain why in one sentence first.
 */

/** @returns {PushService} */
export const createPushService = ({
  http,
  socket,
  store,
  persistor,
  notifications,
  reportError,
}) => {
  const listeners = new Set();

  const showOnce = async notification => {
    const { id, kind, channel, title, body, data } = notification;
    const { session, account } = store.getState();
    if (!session.userId || account.notifications.shownIds.includes(id)) {
      return;
    }
    store.dispatch(notificationShown(id));
    listeners.forEach(listener => listener(notification));
    await notifications.display({
      id,
      title,
      body,
      data: { ...data, kind },
      channel,
    });
  };

  return {
    register: () =>
      socket.on('notification:new', notification =>
        showOnce(notification).catch(reportError),
      ),
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    catchUp: async () => {
      const latest = await fetchNotifications(http, CATCH_UP_LIMIT);
      for (const notification of [...latest].reverse()) {
        await showOnce(notification);
      }
      await persistor.flush();
    },
    requestPermission: notifications.requestPermission,
  };
};
