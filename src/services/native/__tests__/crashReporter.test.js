// Runs Bugsnag's JavaScript layer against a mock of its native module.
import { NativeModules, TurboModuleRegistry } from 'react-native';

const nativeClient = {
  configure: () => ({
    apiKey: '0'.repeat(32),
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: ['state'],
  }),
  getPayloadInfo: () => ({ breadcrumbs: [], threads: [] }),
  dispatch: jest.fn(),
  leaveBreadcrumb: jest.fn(),
  updateUser: jest.fn(),
};
let crashReporter;

const captureReport = error =>
  new Promise(resolve => {
    nativeClient.dispatch.mockImplementation(resolve);
    crashReporter.notify(error);
  });

beforeAll(() => {
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  global.RN$Bridgeless = true;
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeClient);
  NativeModules.BugsnagReactNativeEmitter = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  crashReporter = require('../crashReporter').startCrashReporter();
});

it('identifies the user by id only', async () => {
  crashReporter.setUserId('user-1');
  expect((await captureReport(new Error())).user).toEqual({ id: 'user-1' });
});

it('omits the user after sign-out', async () => {
  crashReporter.setUserId('user-1');
  crashReporter.setUserId(null);
  expect((await captureReport(new Error())).user).toEqual({});
});

it('redacts a message and a cause that contain health data', async () => {
  const report = await captureReport(
    new Error('Metformin is out of stock', { cause: { drug: 'Metformin' } }),
  );
  expect(JSON.stringify(report)).not.toContain('Metformin');
});

it('keeps the message of a TypeError', async () => {
  const { errors } = await captureReport(new TypeError('x is not a function'));
  expect(errors[0].errorMessage).toBe('x is not a function');
});
