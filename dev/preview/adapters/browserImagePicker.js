import { decodeDataUri } from '../../fakes/fakePickers';

/** @import {ImagePicker} from '../../../src/services/interfaces' */

const chooseFiles = limit =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

// Unlike an object URL, a data URI is still valid after a reload.
const readPhoto = file =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ uri: reader.result });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

const pickPhotos = async ({ limit = 1 } = {}) => {
  const files = await chooseFiles(limit);
  return Promise.all(files.slice(0, limit).map(readPhoto));
};

/** @returns {ImagePicker} Both picks open the browser's file chooser. */
export const createBrowserImagePicker = () => ({
  pickPhotos,
  takePhoto: () => pickPhotos(),
  createUploadPart: async uri => decodeDataUri(uri),
});
