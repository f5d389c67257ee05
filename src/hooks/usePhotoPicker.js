import { useState } from 'react';
import { useServices } from './useServices';

/**
 * Opens the camera or the photo library and passes a non-empty result to `onPicked`.
 * `problem` is null, "camera_denied", "camera_unavailable" or "failed".
 */
export const usePhotoPicker = ({ limit, onPicked }) => {
  const { imagePicker, permissions } = useServices();
  const [problem, setProblem] = useState(null);

  const runPicker = async pick => {
    setProblem(null);
    try {
      const photos = await pick();
      if (photos.length > 0) {
        onPicked(photos);
      }
    } catch (error) {
      const problemsByCode = {
        camera_unavailable: 'camera_unavailable',
        permission: 'camera_denied',
      };
      setProblem(problemsByCode[error.code] ?? 'failed');
    }
  };

  const takePhoto = async () => {
    const status = await permissions.requestCamera();
    if (status === 'granted') {
      await runPicker(imagePicker.takePhoto);
    } else {
      setProblem(
        status === 'unavailable' ? 'camera_unavailable' : 'camera_denied',
      );
    }
  };

  return {
    problem,
    takePhoto,
    choosePhotos: () => runPicker(() => imagePicker.pickPhotos({ limit })),
  };
};
