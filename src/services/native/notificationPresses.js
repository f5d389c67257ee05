import { Platform } from 'react-native';
import notifee, { EventType } from '@notifee/react-native';
import { decodeNotification } from './notificationFormat';

/** @import {Notifications} from '../interfaces' */

const decodePress = notifeeNotification => {
  const notification = decodeNotification(notifeeNotification);
  return notification && { id: notification.id, data: notification.data ?? {} };
};

/**
 * Subscribes to notifee's events. Call it at launch: a press on a notification
 * of a closed app arrives before any screen is mounted.
 * @returns {Pick<Notifications, 'onPress' | 'getInitialPress'>} The press methods.
 */
export const createNotificationPresses = () => {
  const listeners = new Set();
  let pendingPress = null;
  // iOS reports the launching press as an event. Android may report it only
  // through getInitialNotification, which returns it again on every call.
  let isLaunchPressUnread = Platform.OS === 'android';

  const handleEvent = async ({ type, detail }) => {
    const press = type === EventType.PRESS && decodePress(detail.notification);
    if (press) {
      isLaunchPressUnread = false;
      pendingPress = listeners.size === 0 ? press : null;
      listeners.forEach(listener => listener(press));
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    onPress: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getInitialPress: async () => {
      if (isLaunchPressUnread) {
        isLaunchPressUnread = false;
        const launch = await notifee.getInitialNotification();
        pendingPress ??= decodePress(launch?.notification);
      }
      const press = pendingPress;
      pendingPress = null;
      return press;
    },
  };
};
