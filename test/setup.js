import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { Dimensions } from 'react-native';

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

// A query that unmounts after its test schedules its removal days ahead, which would keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(async () => {
  // The preset's default font scale is 2.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await AsyncStorage.clear();
});
