import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to the screen reader whenever it appears or changes. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
