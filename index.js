// The release entry point. Debug builds start from dev/index.js.
import 'react-native-get-random-values';
import { registerApp } from './src/registerApp';
import { startCrashReporter } from './src/services/native/crashReporter';
import { createNativeAdapters } from './src/services/native/createNativeAdapters';

const crashReporter = startCrashReporter();

registerApp(
  { ...createNativeAdapters(), crashReporter },
  { apiUrl: process.env.RINGWELL_API_URL },
);
