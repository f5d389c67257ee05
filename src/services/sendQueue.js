import { onlineManager } from '@tanstack/react-query';
import { isTransientError } from '../utils/errors';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends the items that an account slice of the store holds, while the phone is online and that
 * account is signed in. The items of one partition go one at a time, in order. A transient failure
 * blocks its partition until a retry; any other failure is a refusal.
 * @template Item
 * @param {object} options
 * @param {() => Item[]} options.listPending Returns the items to send, oldest first.
 * @param {(item: Item) => string} [options.getPartitionKey] By default there is one partition.
 * @param {(item: Item) => Promise<void>} options.sendItem Called again while `listPending` returns the item.
 * @param {(item: Item) => void} [options.onDelayed]
 * @param {(item: Item, error: Error) => void} options.onRefused Must remove the item from `listPending`.
 */
export const createSendQueue = ({
  store,
  persistor,
  reportError,
  listPending,
  getPartitionKey = () => 'default',
  sendItem,
  onDelayed,
  onRefused,
}) => {
  const runsByPartitionKey = new Map();
  let userId = null;
  let retryTimer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const canSend = () =>
    onlineManager.isOnline() &&
    userId !== null &&
    userId === store.getState().session.userId;

  const findNextItem = partitionKey =>
    canSend()
      ? listPending().find(item => getPartitionKey(item) === partitionKey)
      : undefined;

  const scheduleRetry = () => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushQueue, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  const drainPartition = async partitionKey => {
    let item;
    while ((item = findNextItem(partitionKey))) {
      try {
        await sendItem(item);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch (error) {
        if (isTransientError(error)) {
          onDelayed?.(item);
          if (userId) {
            scheduleRetry();
          }
          return;
        }
        reportError(error);
        onRefused(item, error);
      }
    }
  };

  const flushPartition = partitionKey => {
    if (!runsByPartitionKey.has(partitionKey)) {
      runsByPartitionKey.set(
        partitionKey,
        drainPartition(partitionKey).finally(() =>
          runsByPartitionKey.delete(partitionKey),
        ),
      );
    }
    return runsByPartitionKey.get(partitionKey);
  };

  /** Resolves when every partition is empty, offline or waiting for a retry. */
  const flushQueue = () =>
    Promise.all(listPending().map(getPartitionKey).map(flushPartition));

  return {
    flush: flushQueue,

    /** Dispatches `action`, which adds an item, and resolves once the store is on disk. */
    enqueue: async action => {
      store.dispatch(action);
      await persistor.flush().catch(reportError);
      flushQueue();
    },

    start: signedInUserId => {
      userId = signedInUserId;
      flushQueue();
    },

    stop: () => {
      userId = null;
      clearTimeout(retryTimer);
    },
  };
};
