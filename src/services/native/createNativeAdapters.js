import { createBackgroundTasks } from './backgroundTasks';
import { createBluetoothTransport } from './bluetooth';
import { createDatePicker } from './datePicker';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { createSpeech } from './speech';

/** @import {Adapters} from '../interfaces' */

/** @returns {Omit<Adapters, 'crashReporter'>} The phone's adapters. The entry point adds the crash reporter. */
export const createNativeAdapters = () => ({
  backgroundTasks: createBackgroundTasks(),
  bluetooth: createBluetoothTransport(),
  datePicker: createDatePicker(),
  haptics,
  imagePicker,
  notifications: createNotifications(),
  permissions,
  secureStorage,
  share,
  speech: createSpeech(),
});
