import { v4 as createUuid } from 'uuid';
import { uploadImage } from '../api/images';
import { postMessage } from '../api/messages';
import {
  messageQueued,
  messageRemoved,
  messageUpdated,
  selectOutboxMessages,
} from '../store/outboxSlice';
import { getErrorMessage } from '../utils/errors';
import { createSendQueue } from './sendQueue';

/** @import {OutboxMessage} from '../store/outboxSlice' */

/**
 * Delivers the signed-in account's chat messages: one at a time per thread, in the order queued.
 * A message leaves the store only when the server has confirmed it or the user deletes it. A
 * transient failure blocks the rest of its thread; a refused message is skipped.
 * @param {object} options
 * @param {(threadPath: string, message: object) => void} options.onDelivered Receives the stored message.
 */
export const createOutbox = ({
  http,
  store,
  persistor,
  imagePicker,
  onDelivered,
  reportError,
}) => {
  const listMessages = () => selectOutboxMessages(store.getState());
  const findMessage = id => listMessages().find(message => message.id === id);
  const getUserId = () => store.getState().session.userId;

  /** Performs the next request of `message`: the upload of its photo, or the message itself. */
  const advanceMessage = async ({ id, threadPath, body, photoUri }) => {
    const ownerId = getUserId();
    if (photoUri && !body.imageId) {
      const uploadPart = await imagePicker.createUploadPart(photoUri);
      if (ownerId === getUserId()) {
        const { id: imageId } = await uploadImage(http, uploadPart);
        // The photo may have been removed during its upload.
        if (findMessage(id)?.photoUri) {
          store.dispatch(messageUpdated({ id, body: { ...body, imageId } }));
        }
      }
      return;
    }
    onDelivered(
      threadPath,
      await postMessage(http, threadPath, { id, ...body }),
    );
    store.dispatch(messageRemoved(id));
  };

  const { enqueue, flush, start, stop } = createSendQueue({
    store,
    persistor,
    reportError,
    listPending: () => listMessages().filter(({ refusal }) => !refusal),
    getPartitionKey: ({ threadPath }) => threadPath,
    sendItem: advanceMessage,
    onDelayed: ({ id }) =>
      store.dispatch(messageUpdated({ id, isDelayed: true })),
    onRefused: ({ id }, error) =>
      store.dispatch(messageUpdated({ id, refusal: getErrorMessage(error) })),
  });

  /** @param {Omit<OutboxMessage, 'queuedAt'>} message */
  const queueMessage = async message => {
    await enqueue(
      messageQueued({ ...message, queuedAt: new Date().toISOString() }),
    );
    await flush();
  };

  const retryMessage = id => {
    const message = findMessage(id);
    if (!message?.refusal) {
      store.dispatch(messageUpdated({ id, isDelayed: false }));
      return flush();
    }
    // The server deletes an image that stays unattached, so the photo is uploaded again.
    const body = { ...message.body, imageId: undefined };
    const { threadPath, photoUri } = message;
    return queueMessage({ id, threadPath, photoUri, body });
  };

  return {
    flush,
    start,
    stop,

    /** Queues a message. `fields` are further keys of the request body. */
    sendMessage: (threadPath, { photoUri, ...fields }) =>
      queueMessage({ id: createUuid(), threadPath, photoUri, body: fields }),

    /** Retries a delayed message in its position, or queues a refused one again at the end. */
    retryMessage,

    /** Retries the message without its photo, which has not been uploaded. */
    removePhoto: id => {
      store.dispatch(messageUpdated({ id, photoUri: undefined }));
      return retryMessage(id);
    },

    /** Queues a refused message at the end of another thread. */
    redirectMessage: (id, threadPath) => {
      store.dispatch(messageUpdated({ id, threadPath }));
      return retryMessage(id);
    },

    deleteMessage: id => {
      store.dispatch(messageRemoved(id));
      return flush();
    },

    countUnsent: () => listMessages().length,
  };
};
