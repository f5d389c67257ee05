import { Platform } from 'react-native';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { getAndroidDefaults } from './notificationFormat';
import { permissions } from './permissions';

/** @import {BackgroundTasks} from '../interfaces' */

const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};
const SERVICE_CHANNEL = {
  id: 'ring-sync',
  name: 'Ring connection',
  importance: AndroidImportance.LOW,
  badge: false,
};

const registerPeriodicTask = async task => {
  const finishTask = taskId => BackgroundFetch.finish(taskId);
  const runTask = taskId => task().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  try {
    await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask);
  } catch (error) {
    // iOS rejects with this code while Background App Refresh is turned off.
    if (error.code !== 'configure') {
      throw error;
    }
  }
};

const createForegroundService = () => {
  let finishService;
  // The service, and JavaScript timers with it, run until this promise resolves.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishService = resolve;
      }),
  );

  return {
    startForegroundService: async ({ title, body }) => {
      // Android 14 crashes an app that starts this service type without it.
      if ((await permissions.checkBluetooth()) !== 'granted') {
        return;
      }
      await notifee.displayNotification({
        id: SERVICE_CHANNEL.id,
        title,
        body,
        android: {
          ...getAndroidDefaults(),
          channelId: await notifee.createChannel(SERVICE_CHANNEL),
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
          ],
          autoCancel: false,
          ongoing: true,
          onlyAlertOnce: true,
        },
      });
    },
    stopForegroundService: async () => {
      finishService?.();
      await notifee.stopForegroundService();
    },
  };
};

const IOS_FOREGROUND_SERVICE = {
  startForegroundService: async () => {},
  stopForegroundService: async () => {},
};

/** @returns {BackgroundTasks} The adapter. Create it once, at launch. */
export const createBackgroundTasks = () => ({
  registerPeriodicTask,
  ...(Platform.OS === 'android'
    ? createForegroundService()
    : IOS_FOREGROUND_SERVICE),
});
