import { toByteArray } from 'base64-js';
import { createObservable } from '../../src/services/createObservable';

/** @import {DatePicker, ImagePicker, Photo} from '../../src/services/interfaces' */

const PIXEL_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12NgSAsHAAEnAL5AekePAAAAAElFTkSuQmCC';

/**
 * @param {string} uri A base64 data URI.
 * @returns {Blob} Its content.
 */
export const decodeDataUri = uri => {
  const [, type, base64] = uri.match(/^data:([^;]*);base64,(.*)$/);
  return new Blob([toByteArray(base64)], { type });
};

/** @returns {Photo} A one-pixel PNG. */
export const createFakePhoto = () => ({ uri: PIXEL_PNG_URI });

/**
 * Picks return `photos` (one PNG while it is null; `[]` is a cancellation), or
 * reject with `errorCode` when that is set.
 * @returns {ImagePicker} The stand-in.
 */
export const createFakeImagePicker = () => {
  const state = createObservable({ photos: null, errorCode: null, calls: [] });

  const selectPhotos = async (source, limit) => {
    const { photos, errorCode, calls } = state.getState();
    state.setState({ calls: [...calls, { source, limit }] });
    if (errorCode) {
      const error = new Error(`Image picker failed with code ${errorCode}.`);
      throw Object.assign(error, { code: errorCode });
    }
    return (photos ?? [createFakePhoto()]).slice(0, limit);
  };

  return {
    ...state,
    createUploadPart: async uri => decodeDataUri(uri),
    takePhoto: () => selectPhotos('camera', 1),
    pickPhotos: ({ limit = 1 } = {}) => selectPhotos('library', limit),
  };
};

/**
 * Picks return `answer`; null is a cancellation.
 * @returns {DatePicker} The stand-in.
 */
export const createFakeDatePicker = () => {
  const state = createObservable({ answer: null, calls: [] });

  const selectValue = async (mode, options) => {
    const { answer, calls } = state.getState();
    state.setState({ calls: [...calls, { mode, ...options }] });
    return answer;
  };

  return {
    ...state,
    pickDate: options => selectValue('date', options),
    pickTime: options => selectValue('time', options),
    Host: () => null,
  };
};
