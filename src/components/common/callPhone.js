import { Linking } from 'react-native';
import { showToast } from './toast';

/** Opens the dialler with `number`, or shows the number on a device that cannot call. */
export const callPhone = async number => {
  try {
    await Linking.openURL(`tel:${number}`);
  } catch {
    showToast(`This device can’t make calls. Dial ${number} on a phone.`, {
      type: 'error',
    });
  }
};
