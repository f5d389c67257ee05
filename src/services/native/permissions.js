import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

/** @import {Permissions} from '../interfaces' */

const ANDROID_12_API_LEVEL = 31;
const REFUSALS_BY_SEVERITY = [
  RESULTS.UNAVAILABLE,
  RESULTS.BLOCKED,
  RESULTS.DENIED,
];

const listBluetoothPermissions = () => {
  if (Platform.OS === 'ios') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PERMISSIONS.ANDROID;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
};

const combineStatuses = statuses =>
  REFUSALS_BY_SEVERITY.find(refusal =>
    Object.values(statuses).includes(refusal),
  ) ?? RESULTS.GRANTED;

/** @type {Permissions} */
export const permissions = {
  checkBluetooth: async () =>
    combineStatuses(await checkMultiple(listBluetoothPermissions())),
  requestBluetooth: async () =>
    combineStatuses(await requestMultiple(listBluetoothPermissions())),
  // Android takes the photo in the system camera app, which needs no permission.
  requestCamera: async () =>
    Platform.OS === 'ios'
      ? combineStatuses(await requestMultiple([PERMISSIONS.IOS.CAMERA]))
      : RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
