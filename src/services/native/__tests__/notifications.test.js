import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setPlatform } from '../../../../test/native/setPlatform';
import { encodeNotification } from '../notificationFormat';
import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const ALERT = {
  id: 'alert-1',
  title: 'Health alert',
  body: 'Open Ringwell to see it.',
  channel: 'alerts',
  data: { alertId: 'a1', ownerId: null, isUrgent: true },
};
const ALERT_PRESS = { id: ALERT.id, data: ALERT.data };
const REMINDER = { ...ALERT, channel: 'reminders', at: new Date('2099-01-01') };

const setSettings = ({
  authorizationStatus = AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });

const emitEvent = (subscribe, type) =>
  subscribe.mock.lastCall[0]({
    type,
    detail: { notification: encodeNotification(ALERT) },
  });

beforeEach(async () => {
  jest.clearAllMocks();
  setPlatform('android');
  setSettings();
  notifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

describe('permission', () => {
  it('is undetermined on Android before the first prompt', async () => {
    setSettings({ authorizationStatus: DENIED });
    expect(await createNotifications().getPermission()).toBe('undetermined');
  });

  it('stays denied on Android after a refusal and a restart', async () => {
    setSettings({ authorizationStatus: DENIED });
    await createNotifications().requestPermission();
    expect(await createNotifications().getPermission()).toBe('denied');
  });

  it('is denied when the alerts channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await createNotifications().getPermission()).toBe('denied');
  });

  it.each([
    [NOT_DETERMINED, 'undetermined'],
    [DENIED, 'denied'],
    [AUTHORIZED, 'granted'],
  ])('maps iOS status %i to %s', async (authorizationStatus, expected) => {
    setPlatform('ios');
    setSettings({ authorizationStatus });
    expect(await createNotifications().getPermission()).toBe(expected);
  });
});

describe('display', () => {
  const displayBody = async body => {
    await createNotifications().display({ ...ALERT, body });
    return notifee.displayNotification.mock.lastCall[0];
  };

  it('escapes text that Android would parse as HTML', async () => {
    const { body } = await displayBody('<b>Tea</b> & cake\nAnna');
    expect(body).toBe('&lt;b>Tea&lt;/b> &amp; cake<br>Anna');
  });

  it('leaves text unchanged on iOS', async () => {
    setPlatform('ios');
    expect((await displayBody('Tea & cake')).body).toBe('Tea & cake');
  });

  it('shows a banner while the iOS app is in the foreground', async () => {
    const { ios } = await displayBody('Hello');
    expect(ios.foregroundPresentationOptions.banner).toBe(true);
  });

  it('creates the Android channel that it uses', async () => {
    const { android } = await displayBody('Hello');
    expect(notifee.createChannels.mock.lastCall[0]).toContainEqual(
      expect.objectContaining({ id: android.channelId }),
    );
  });
});

describe('schedule', () => {
  const scheduleReminder = async () => {
    await createNotifications().schedule(REMINDER);
    const [notification, trigger] =
      notifee.createTriggerNotification.mock.lastCall;
    return { notification, trigger };
  };

  it('sets an exact alarm that fires in Doze mode', async () => {
    expect((await scheduleReminder()).trigger).toMatchObject({
      timestamp: REMINDER.at.getTime(),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('sets an inexact alarm without the exact alarm permission', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });
    const { trigger } = await scheduleReminder();
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  it('lists a scheduled notification as it was passed in', async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      await scheduleReminder(),
    ]);
    expect(await createNotifications().listScheduled()).toEqual([REMINDER]);
  });
});

describe('press', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reaches the listener from %s with its data unchanged',
    async subscribeName => {
      const listener = jest.fn();
      createNotifications().onPress(listener);
      await emitEvent(notifee[subscribeName], EventType.PRESS);
      expect(listener.mock.calls).toEqual([[ALERT_PRESS]]);
    },
  );

  it('is not reported for a dismissal', async () => {
    const listener = jest.fn();
    createNotifications().onPress(listener);
    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  it('becomes the initial press when no listener is subscribed', async () => {
    const notifications = createNotifications();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    expect(await notifications.getInitialPress()).toEqual(ALERT_PRESS);
  });

  it('that launched the Android app is returned once', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: encodeNotification(ALERT),
    });
    const { getInitialPress } = createNotifications();
    const presses = [await getInitialPress(), await getInitialPress()];
    expect(presses).toEqual([ALERT_PRESS, null]);
  });
});
