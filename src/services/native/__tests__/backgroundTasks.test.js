import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { checkMultiple } from 'react-native-permissions';
import { setPlatform } from '../../../../test/native/setPlatform';
import { createBackgroundTasks } from '../backgroundTasks';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const NOTICE = { title: 'Ringwell', body: 'Connected' };

const registerTask = async task => {
  await createBackgroundTasks().registerPeriodicTask(task);
  const [, runFetchTask] = BackgroundFetch.configure.mock.lastCall;
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { runFetchTask, runHeadlessTask };
};

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

describe('periodic task', () => {
  it('continues after termination and reboot', async () => {
    await registerTask(jest.fn());
    expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });

  it('signals completion only after the headless task has run', async () => {
    const task = jest.fn(async () => BackgroundFetch.finish.mock.calls.length);
    const { runHeadlessTask } = await registerTask(task);
    await runHeadlessTask({ taskId: 'fetch', timeout: false });
    expect(await task.mock.results[0].value).toBe(0);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  it('signals completion when the task rejects', async () => {
    const task = jest.fn().mockRejectedValue(new Error('Task failed.'));
    const { runFetchTask } = await registerTask(task);
    await expect(runFetchTask('fetch')).rejects.toThrow('Task failed.');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  it('is not started again by a timeout event', async () => {
    const task = jest.fn();
    const { runHeadlessTask } = await registerTask(task);
    await runHeadlessTask({ taskId: 'fetch', timeout: true });
    expect(task).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  it('registers while Background App Refresh is turned off', async () => {
    BackgroundFetch.configure.mockRejectedValueOnce({ code: 'configure' });
    await expect(registerTask(jest.fn())).resolves.toBeDefined();
  });
});

describe('foreground service', () => {
  it('has the connectedDevice type', async () => {
    await createBackgroundTasks().startForegroundService(NOTICE);
    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    });
  });

  it('does not start without the Bluetooth permission', async () => {
    checkMultiple.mockResolvedValueOnce({ connect: 'denied' });
    await createBackgroundTasks().startForegroundService(NOTICE);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('does not start on iOS', async () => {
    setPlatform('ios');
    await createBackgroundTasks().startForegroundService(NOTICE);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('ends its JavaScript task when it is stopped', async () => {
    const backgroundTasks = createBackgroundTasks();
    const serviceTask = notifee.registerForegroundService.mock.lastCall[0]();
    await backgroundTasks.stopForegroundService();
    await expect(serviceTask).resolves.toBeUndefined();
  });
});
