import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../utils/errors';

/** Shows and announces `message`; `type` is "success", "info" or "error". */
export const showToast = (message, { type = 'success' } = {}) => {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = error =>
  showToast(getErrorMessage(error), { type: 'error' });
