import { useEffect, useState, useSyncExternalStore } from 'react';
import { createPhotoUploads } from '../services/photoUploads';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Returns a form's own `createPhotoUploads` queue, with its current `uploads`. It resumes after a reconnect. */
export const usePhotoUploads = () => {
  const { http } = useServices();
  const [queue] = useState(() => createPhotoUploads(http));
  const { uploads } = useSyncExternalStore(queue.subscribe, queue.getState);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      queue.retryInterrupted();
    }
  }, [isOnline, queue]);
  useEffect(() => queue.removeAll, [queue]);
  return { ...queue, uploads };
};
