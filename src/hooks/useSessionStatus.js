import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** @returns {'restoring' | 'signedIn' | 'signedOut'} */
export const useSessionStatus = () => {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState).status;
};
