import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isInForeground = () => focusManager.isFocused();

/** Whether the calling screen is the focused one, with the app in the foreground. */
export const useIsScreenVisible = () => {
  const isScreenFocused = useIsFocused();
  return (
    useSyncExternalStore(focusManager.subscribe, isInForeground) &&
    isScreenFocused
  );
};
