import { createFakeBackgroundTasks } from './fakeBackgroundTasks';
import { createFakeDatePicker, createFakeImagePicker } from './fakePickers';
import { createFakeNotifications } from './fakeNotifications';
import {
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeShare,
  createFakeSpeech,
} from './fakeOutputs';
import { createFakePermissions } from './fakePermissions';
import { createFakeSecureStorage } from './fakeSecureStorage';

/**
 * Creates an in-memory stand-in for every adapter except `bluetooth`. Besides
 * its interface, each has `getState`, `setState` and `subscribe`: the state
 * holds both the configured answers and the recorded calls.
 * @param {object} [overrides] Adapters to add or replace.
 * @returns {object} The adapters, by name.
 */
export const createFakeAdapters = overrides => ({
  backgroundTasks: createFakeBackgroundTasks(),
  crashReporter: createFakeCrashReporter(),
  datePicker: createFakeDatePicker(),
  haptics: createFakeHaptics(),
  imagePicker: createFakeImagePicker(),
  notifications: createFakeNotifications(),
  permissions: createFakePermissions(),
  secureStorage: createFakeSecureStorage(),
  share: createFakeShare(),
  speech: createFakeSpeech(),
  ...overrides,
});
