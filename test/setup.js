import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { Dimensions } from 'react-native';
import { clearTestTimeouts, setTestTimeout } from './testTimers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack logs this warning on import.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};

// react-query schedules garbage collection days ahead, and cache writes a second ahead.
timeoutManager.setTimeoutProvider({
  setTimeout: setTestTimeout,
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer),
});

// An afterEach hook here would run before the test's components unmount, which starts more timeouts.
beforeEach(clearTestTimeouts);
afterAll(clearTestTimeouts);

beforeEach(async () => {
  // The preset's default font scale is 2.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await AsyncStorage.clear();
});
