import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['light', 'impactLight'],
  ['error', 'notificationError'],
])('triggers %s as %s', (type, expected) => {
  haptics.trigger(type);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});
