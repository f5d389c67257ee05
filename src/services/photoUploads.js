import { v4 as createUuid } from 'uuid';
import { uploadImage } from '../api/images';
import { isTransientError } from '../utils/errors';
import { createObservable } from './createObservable';

/**
 * @typedef {object} PhotoUpload
 * @property {string} id
 * @property {import('./interfaces').Photo} photo
 * @property {number} progress From 0 to 1.
 * @property {string} [imageId] Set once the server has stored the photo.
 * @property {Error} [error] The failure of the last attempt.
 */

/** Uploads a form's photos one at a time, so that a slow connection still finishes each one. */
export const createPhotoUploads = ({ http, imagePicker }) => {
  const state = createObservable({ uploads: [] });
  let lastUpload = Promise.resolve();

  const listUploads = () => state.getState().uploads;
  const updateUpload = (id, changes) =>
    state.setState({
      uploads: listUploads().map(upload =>
        upload.id === id ? { ...upload, ...changes } : upload,
      ),
    });

  const runUpload = async id => {
    const upload = listUploads().find(candidate => candidate.id === id);
    if (!upload) {
      return;
    }
    try {
      const uploadPart = await imagePicker.createUploadPart(upload.photo.uri);
      const image = await uploadImage(http, uploadPart, progress =>
        updateUpload(id, { progress }),
      );
      updateUpload(id, { imageId: image.id });
    } catch (error) {
      updateUpload(id, { error });
    }
  };

  const enqueueUpload = id => {
    updateUpload(id, { progress: 0, error: undefined });
    lastUpload = lastUpload.then(() => runUpload(id));
  };

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    retryUpload: enqueueUpload,
    /** Retries every upload that failed because of the connection or the server. */
    retryInterrupted: () =>
      listUploads()
        .filter(({ error }) => isTransientError(error))
        .forEach(({ id }) => enqueueUpload(id)),
    addPhotos: photos => {
      const added = photos.map(photo => ({
        id: createUuid(),
        photo,
        progress: 0,
      }));
      state.setState({ uploads: [...listUploads(), ...added] });
      added.forEach(({ id }) => enqueueUpload(id));
    },
    removeUpload: id =>
      state.setState({
        uploads: listUploads().filter(upload => upload.id !== id),
      }),
    removeAll: () => state.setState({ uploads: [] }),
    /** @returns {Promise<PhotoUpload[]>} The uploads, once none is in progress. */
    waitForUploads: async () => {
      await lastUpload;
      return listUploads();
    },
  };
};
