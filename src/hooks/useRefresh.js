import { useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Returns pull-to-refresh props that spin only for a pull, never for a background refetch. */
export const useRefresh = refresh => {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const onRefresh = async () => {
    haptics.trigger('light');
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  // An offline refetch stays pending until the connection returns.
  return { refreshing: isRefreshing && isOnline, onRefresh };
};
