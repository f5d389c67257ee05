import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

/** @import {ImagePicker} from '../interfaces' */

// 3000 pixels keep a printed page legible and the file below the upload limit.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 3000,
  maxHeight: 3000,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

// The server reads the image type from the content and ignores these two fields.
const buildUploadPart = uri => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });

const readPhotos = ({ assets = [], errorCode }) => {
  if (errorCode) {
    const error = new Error(`Image picker failed with code ${errorCode}.`);
    throw Object.assign(error, { code: errorCode });
  }
  return assets.map(({ uri }) => ({ uri }));
};

/** @type {ImagePicker} */
export const imagePicker = {
  createUploadPart: async uri => buildUploadPart(uri),
  takePhoto: async () => readPhotos(await launchCamera(PHOTO_OPTIONS)),
  pickPhotos: async ({ limit = 1 } = {}) => {
    const options = { ...PHOTO_OPTIONS, selectionLimit: limit };
    // Android 12 and earlier may ignore selectionLimit.
    return readPhotos(await launchImageLibrary(options)).slice(0, limit);
  },
};
