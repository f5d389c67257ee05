import { Platform } from 'react-native';
import NativeShare from 'react-native-share';

/** @import {Share} from '../interfaces' */

const openSheet = async options => {
  await NativeShare.open({ ...options, failOnCancel: false });
};

// On Android the library appends the extension that matches the MIME type.
const formatFileName = fileName =>
  Platform.OS === 'android' ? fileName.replace(/\.[^.]+$/, '') : fileName;

/** @type {Share} */
export const share = {
  shareText: ({ title, message }) =>
    openSheet({ title, subject: title, message }),
  shareFile: ({ fileName, mimeType, base64 }) =>
    openSheet({
      url: `data:${mimeType};base64,${base64}`,
      type: mimeType,
      filename: formatFileName(fileName),
      // The default on Android is external storage, which other apps can read.
      useInternalStorage: true,
    }),
};
