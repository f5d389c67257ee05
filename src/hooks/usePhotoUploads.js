import { useEffect, useState, useSyncExternalStore } from 'react';
import { createPhotoUploads } from '../services/photoUploads';
import { useServices } from './useServices';

/** Returns a form's own `createPhotoUploads` queue, with its current `uploads`. */
export const usePhotoUploads = () => {
  const { http } = useServices();
  const [queue] = useState(() => createPhotoUploads(http));
  const { uploads } = useSyncExternalStore(queue.subscribe, queue.getState);
  useEffect(() => queue.removeAll, [queue]);
  return { ...queue, uploads };
};
