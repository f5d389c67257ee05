/** @import {Image} from './schema' */

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {(fraction: number) => void} [onProgress] Receives values from 0 to 1.
 * @returns {Promise<Image>}
 */
export const uploadImage = async (http, uploadPart, onProgress) => {
  const form = new FormData();
  form.append('file', uploadPart);
  const response = await http.post('/images', form, {
    // Without this header, axios labels the body as URL-encoded on React Native.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
  return response.data;
};

/** @returns {Promise<Image>} The image with new signed URLs. */
export const fetchImage = async (http, imageId) =>
  (await http.get(`/images/${imageId}`)).data;
