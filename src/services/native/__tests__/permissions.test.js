import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { setPlatform } from '../../../../test/native/setPlatform';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ANDROID, IOS } = PERMISSIONS;

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', 31, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
  ['android', 30, [ANDROID.ACCESS_FINE_LOCATION]],
  ['ios', 18, [IOS.BLUETOOTH]],
])('requests Bluetooth on %s %i as %j', async (os, version, expected) => {
  setPlatform(os, version);
  expect(await permissions.requestBluetooth()).toBe('granted');
  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it('reports the most severe refusal of several permissions', async () => {
  setPlatform('android');
  requestMultiple.mockResolvedValueOnce({ scan: 'denied', connect: 'blocked' });
  expect(await permissions.requestBluetooth()).toBe('blocked');
});

it('grants the camera on Android without a prompt', async () => {
  setPlatform('android');
  expect(await permissions.requestCamera()).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('reports a blocked camera on iOS', async () => {
  setPlatform('ios');
  requestMultiple.mockResolvedValueOnce({ [IOS.CAMERA]: 'blocked' });
  expect(await permissions.requestCamera()).toBe('blocked');
});
