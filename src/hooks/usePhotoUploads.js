import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { createPhotoUploads } from '../services/photoUploads';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * Returns a form's own `createPhotoUploads` queue, with its current `uploads`. It starts with
 * `initialPhotos`, and resumes after a reconnect.
 */
export const usePhotoUploads = initialPhotos => {
  const services = useServices();
  const [queue] = useState(() => createPhotoUploads(services));
  const { uploads } = useSyncExternalStore(queue.subscribe, queue.getState);
  const isOnline = useIsOnline();

  const addInitialPhotos = useEffectEvent(() => queue.addPhotos(initialPhotos));
  useEffect(() => {
    addInitialPhotos();
    return queue.removeAll;
  }, [queue]);
  useEffect(() => {
    if (isOnline) {
      queue.retryInterrupted();
    }
  }, [isOnline, queue]);
  return { ...queue, uploads };
};
