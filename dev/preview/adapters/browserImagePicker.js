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

const pickPhotos = async ({ limit = 1 } = {}) => {
  const files = await chooseFiles(limit);
  return files
    .slice(0, limit)
    .map(file => ({ uri: URL.createObjectURL(file), uploadPart: file }));
};

/** @returns {ImagePicker} Both methods open the browser's file chooser. */
export const createBrowserImagePicker = () => ({
  pickPhotos,
  takePhoto: () => pickPhotos(),
});
