// The entry point of debug builds: the phone's adapters, with a simulated ring
// unless RINGWELL_RING is "real", and no Bugsnag.
import 'react-native-get-random-values';
import { DevSettings } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createNativeAdapters } from '../src/services/native/createNativeAdapters';
import { createRingSimulator } from './fakes/ringSimulator';
import { SCENARIOS } from './fakes/ringSimulator/scenarios';

const adapters = {
  ...createNativeAdapters(),
  crashReporter: { setUserId: () => {}, notify: console.error },
};

if (process.env.RINGWELL_RING !== 'real') {
  const simulator = createRingSimulator();
  adapters.bluetooth = simulator;
  // The iOS Simulator reports the Bluetooth permission as unavailable.
  adapters.permissions = {
    ...adapters.permissions,
    checkBluetooth: async () => 'granted',
    requestBluetooth: async () => 'granted',
  };
  Object.keys(SCENARIOS).forEach(name =>
    DevSettings.addMenuItem(`Ring: ${name}`, () => simulator.setScenario(name)),
  );
}

registerApp(adapters, {
  apiUrl: process.env.RINGWELL_API_URL || 'http://localhost:5050',
});
