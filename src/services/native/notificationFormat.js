// Converts between the app's notifications and notifee's.
import { Platform } from 'react-native';
import {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';
import { colors } from '../../theme';

/** @import {LocalNotification} from '../interfaces' */

export const CHANNELS = [
  { id: 'alerts', name: 'Health alerts' },
  { id: 'messages', name: 'Messages and updates' },
  { id: 'reminders', name: 'Reminders' },
].map(channel => ({
  ...channel,
  importance: AndroidImportance.HIGH,
  sound: 'default',
}));

/** @returns {object} The Android options that every notification shares. */
export const getAndroidDefaults = () => ({
  smallIcon: 'ic_notification',
  color: colors.primary,
  pressAction: { id: 'default' },
  visibility: AndroidVisibility.PRIVATE,
});

// On Android, notifee parses the title and body as HTML.
const formatText = text =>
  Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;

/**
 * The original is embedded as JSON, because notifee's `data` rejects null,
 * boolean and array values.
 * @param {LocalNotification} notification The app's notification.
 * @returns {object} The notifee notification.
 */
export const encodeNotification = notification => {
  const { id, title, body, channel } = notification;
  const text = formatText(body);
  return {
    id,
    title: formatText(title),
    body: text,
    data: { source: JSON.stringify(notification) },
    android: {
      ...getAndroidDefaults(),
      channelId: channel,
      // Android 7 has no channels and reads these two options instead.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      showTimestamp: true,
      ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
    },
    ios: {
      sound: 'default',
      threadId: channel,
      interruptionLevel: channel === 'messages' ? 'active' : 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
};

/**
 * @param {object} [notifeeNotification] A notification that notifee returned.
 * @returns {LocalNotification | null} The original, or null if `encodeNotification` did not create it.
 */
export const decodeNotification = notifeeNotification =>
  JSON.parse(notifeeNotification?.data?.source ?? 'null');
