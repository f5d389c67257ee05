import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  CHANNELS,
  decodeNotification,
  encodeNotification,
} from './notificationFormat';
import { createNotificationPresses } from './notificationPresses';

/** @import {Notifications} from '../interfaces' */

const PROMPTED_KEY = 'notifications:hasPrompted';

const getPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return (await notifee.isChannelBlocked('alerts')) ? 'denied' : 'granted';
  }
  // Android reports DENIED before the first prompt as well as after a refusal.
  const hasPrompted =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(PROMPTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasPrompted ? 'denied' : 'undetermined';
};

const requestPermission = async () => {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  return getPermission();
};

const hasExactAlarmPermission = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
};

const displayNotification = async notification => {
  await notifee.createChannels(CHANNELS);
  await notifee.displayNotification(encodeNotification(notification));
};

const scheduleNotification = async notification => {
  await notifee.createChannels(CHANNELS);
  // Without the permission, notifee drops an exact alarm and reports no error.
  const type = (await hasExactAlarmPermission())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(encodeNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.at.getTime(),
    alarmManager: { type },
  });
};

const listScheduled = async () => {
  const triggers = await notifee.getTriggerNotifications();
  return triggers
    .map(({ notification }) => decodeNotification(notification))
    .map(notification => ({ ...notification, at: new Date(notification.at) }));
};

/** @returns {Notifications} The notifee adapter. Create it once, at launch. */
export const createNotifications = () => ({
  ...createNotificationPresses(),
  getPermission,
  requestPermission,
  hasExactAlarmPermission,
  display: displayNotification,
  schedule: scheduleNotification,
  listScheduled,
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
});
