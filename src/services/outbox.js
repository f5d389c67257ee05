import { onlineManager } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { uploadImage } from '../api/images';
import { postMessage } from '../api/messages';
import {
  messageQueued,
  messageRemoved,
  messageUpdated,
  selectOutboxMessages,
} from '../store/outboxSlice';
import { getErrorMessage, isTransientError } from '../utils/errors';

/** @import {OutboxMessage} from '../store/outboxSlice' */

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Delivers the signed-in account's chat messages: one at a time per thread, in the order queued.
 * A message leaves the store only when the server has confirmed it or the user deletes it. A
 * transient failure holds back the rest of its thread; a refused message steps aside.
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
  const runsByThreadPath = new Map();
  let userId = null;
  let retryTimer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const listMessages = () => selectOutboxMessages(store.getState());
  const isCurrentAccount = ownerId =>
    ownerId !== null && ownerId === store.getState().session.userId;

  const findNextMessage = threadPath =>
    onlineManager.isOnline() && isCurrentAccount(userId)
      ? listMessages().find(
          message => message.threadPath === threadPath && !message.refusal,
        )
      : undefined;

  const scheduleRetry = () => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  /** Performs the next request of `message`: the upload of its photo, or the message itself. */
  const advanceMessage = async ({ id, threadPath, body, photoUri }) => {
    const ownerId = userId;
    if (photoUri && !body.imageId) {
      const uploadPart = await imagePicker.createUploadPart(photoUri);
      if (isCurrentAccount(ownerId)) {
        const { id: imageId } = await uploadImage(http, uploadPart);
        store.dispatch(messageUpdated({ id, body: { ...body, imageId } }));
      }
      return;
    }
    onDelivered(
      threadPath,
      await postMessage(http, threadPath, { id, ...body }),
    );
    store.dispatch(messageRemoved(id));
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  };

  const drainThread = async threadPath => {
    let message;
    while ((message = findNextMessage(threadPath))) {
      const { id } = message;
      try {
        await advanceMessage(message);
      } catch (error) {
        if (isTransientError(error)) {
          store.dispatch(messageUpdated({ id, isDelayed: true }));
          if (userId) {
            scheduleRetry();
          }
          return;
        }
        reportError(error);
        store.dispatch(messageUpdated({ id, refusal: getErrorMessage(error) }));
      }
    }
  };

  const flushThread = threadPath => {
    if (!runsByThreadPath.has(threadPath)) {
      runsByThreadPath.set(
        threadPath,
        drainThread(threadPath).finally(() =>
          runsByThreadPath.delete(threadPath),
        ),
      );
    }
    return runsByThreadPath.get(threadPath);
  };

  /** Resolves when every thread is empty, offline or waiting for a retry. */
  const flush = () =>
    Promise.all(
      listMessages().map(({ threadPath }) => flushThread(threadPath)),
    );

  /** @param {Omit<OutboxMessage, 'queuedAt'>} message */
  const queueMessage = async message => {
    store.dispatch(
      messageQueued({ ...message, queuedAt: new Date().toISOString() }),
    );
    await persistor.flush().catch(reportError);
    await flush();
  };

  return {
    flush,

    /** Queues a message. `fields` are further keys of the request body. */
    sendMessage: (threadPath, { photoUri, ...fields }) =>
      queueMessage({ id: createUuid(), threadPath, photoUri, body: fields }),

    /** Retries a delayed message in its position, or queues a refused one again at the end. */
    retryMessage: id => {
      const message = listMessages().find(candidate => candidate.id === id);
      if (!message?.refusal) {
        store.dispatch(messageUpdated({ id, isDelayed: false }));
        return flush();
      }
      // The server deletes an image that stays unattached, so the photo is uploaded again.
      const body = { ...message.body, imageId: undefined };
      const { threadPath, photoUri } = message;
      return queueMessage({ id, threadPath, photoUri, body });
    },

    deleteMessage: id => {
      store.dispatch(messageRemoved(id));
      return flush();
    },

    start: signedInUserId => {
      userId = signedInUserId;
      flush();
    },

    stop: () => {
      userId = null;
      clearTimeout(retryTimer);
    },

    countUnsent: () => listMessages().length,
  };
};
