import { createObservable } from '../../src/services/createObservable';

/** @import {Notifications} from '../../src/services/interfaces' */

const excludeId = (notifications, id) =>
  notifications.filter(notification => notification.id !== id);

/**
 * A request changes an `undetermined` permission to `promptAnswer`. Nothing is
 * displayed without permission. `pressNotification(id)` acts as the user's
 * tap, and `fireScheduled(now)` displays the notifications that are due.
 * @returns {Notifications} The stand-in.
 */
export const createFakeNotifications = () => {
  const state = createObservable({
    permission: 'granted',
    promptAnswer: 'granted',
    isExactAlarmGranted: true,
    displayed: [],
    displayCount: 0,
    scheduled: [],
    initialPress: null,
    openSettingsCount: 0,
  });
  const { getState, setState } = state;
  const pressListeners = new Set();

  const displayNotification = async notification => {
    const { permission, displayed, displayCount } = getState();
    if (permission === 'granted') {
      setState({
        displayed: [...excludeId(displayed, notification.id), notification],
        displayCount: displayCount + 1,
      });
    }
  };

  const openSettings = async () =>
    setState({ openSettingsCount: getState().openSettingsCount + 1 });

  return {
    ...state,
    display: displayNotification,
    openSettings,
    openExactAlarmSettings: openSettings,
    hasExactAlarmPermission: async () => getState().isExactAlarmGranted,
    getPermission: async () => getState().permission,
    requestPermission: async () => {
      if (getState().permission === 'undetermined') {
        setState({ permission: getState().promptAnswer });
      }
      return getState().permission;
    },
    schedule: async notification => {
      if (notification.at.getTime() <= Date.now()) {
        throw new Error(
          `at must be in the future, received ${notification.at.toISOString()}.`,
        );
      }
      const others = excludeId(getState().scheduled, notification.id);
      setState({ scheduled: [...others, notification] });
    },
    listScheduled: async () => getState().scheduled,
    cancel: async id =>
      setState({
        displayed: excludeId(getState().displayed, id),
        scheduled: excludeId(getState().scheduled, id),
      }),
    cancelAll: async () => setState({ displayed: [], scheduled: [] }),
    onPress: listener => {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    getInitialPress: async () => {
      const { initialPress } = getState();
      setState({ initialPress: null });
      return initialPress;
    },

    pressNotification: id => {
      const { displayed } = getState();
      const { data = {} } = displayed.find(item => item.id === id);
      const press = { id, data };
      setState({
        displayed: excludeId(displayed, id),
        initialPress: pressListeners.size === 0 ? press : null,
      });
      pressListeners.forEach(listener => listener(press));
    },
    fireScheduled: (now = new Date()) => {
      const { scheduled } = getState();
      setState({ scheduled: scheduled.filter(({ at }) => at > now) });
      scheduled.filter(({ at }) => at <= now).forEach(displayNotification);
    },
  };
};
