import { trigger } from 'react-native-haptic-feedback';

/** @import {Haptics} from '../interfaces' */

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
};

/** @type {Haptics} */
export const haptics = {
  trigger: type => trigger(FEEDBACK_TYPES[type]),
};
