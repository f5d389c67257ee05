import AsyncStorage from '@react-native-async-storage/async-storage';
import { createObservable } from '../createObservable';
import { readJson, writeJson } from '../jsonStorage';
import { createMutex } from '../taskScheduling';
import { sortByStart } from './createReading';
import { NO_LATEST_READINGS, mergeLatestReadings } from './latestReadings';

export const MAX_BATCH_SIZE = 500;
// Bounds the reads for one batch when many small syncs have been queued offline.
const MAX_CHUNKS_PER_BATCH = 100;

// Chunks from `head` up to `tail` are queued. Those from `previousHead` up to `head` are
// confirmed, and may still be stored if the app was killed before deleting them.
const EMPTY_INDEX = {
  previousHead: 0,
  head: 0,
  tail: 0,
  unsentCount: 0,
  latestReadings: NO_LATEST_READINGS,
};

const splitIntoChunks = readings => {
  const chunkCount = Math.max(1, Math.ceil(readings.length / MAX_BATCH_SIZE));
  return Array.from({ length: chunkCount }, (_, index) =>
    readings.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
};

/**
 * One account's durable first-in, first-out queue of readings. Readings are stored in immutable
 * chunks, and each change is committed by one write of a small index. So an operation costs the
 * same at any queue length, and a kill leaves either the old state or the new one.
 *
 * @param {string} userId The account that owns the readings.
 * @returns {object} The queue. Its observable state is the index.
 */
export const createReadingQueue = userId => {
  const keyPrefix = `readings/${userId}/`;
  const indexKey = `${keyPrefix}index`;
  const getChunkKey = chunkIndex => `${keyPrefix}chunk/${chunkIndex}`;
  const { getState, setState, subscribe } = createObservable(EMPTY_INDEX);
  const runExclusive = createMutex();
  let isLoaded = false;

  const deleteConfirmedChunks = async () => {
    const { previousHead, head } = getState();
    const keys = Array.from({ length: head - previousHead }, (_, offset) =>
      getChunkKey(previousHead + offset),
    );
    if (keys.length > 0) {
      await AsyncStorage.removeMany(keys);
    }
  };

  const runLoaded = operation =>
    runExclusive(async () => {
      if (!isLoaded) {
        setState((await readJson(indexKey)) ?? EMPTY_INDEX);
        await deleteConfirmedChunks();
        isLoaded = true;
      }
      return operation(getState());
    });

  const commitIndex = async changes => {
    await writeJson(indexKey, { ...getState(), ...changes });
    setState(changes);
  };

  // An entry without readings records a sync.
  const enqueueReadings = ({ deviceId, readings, battery }) =>
    runLoaded(async ({ tail, unsentCount, latestReadings }) => {
      const sorted = sortByStart(readings);
      const entries = splitIntoChunks(sorted).map((chunk, offset) => [
        getChunkKey(tail + offset),
        JSON.stringify({ deviceId, battery, readings: chunk }),
      ]);
      await AsyncStorage.setMany(Object.fromEntries(entries));
      await commitIndex({
        tail: tail + entries.length,
        unsentCount: unsentCount + readings.length,
        latestReadings: mergeLatestReadings(latestReadings, sorted, Date.now()),
      });
    });

  // Joins the oldest chunks of one device into an upload body. Null when the queue is empty.
  const peekBatch = () =>
    runLoaded(async ({ head, tail }) => {
      if (head === tail) {
        return null;
      }
      const body = await readJson(getChunkKey(head));
      const limit = Math.min(tail, head + MAX_CHUNKS_PER_BATCH);
      let nextHead = head + 1;
      for (; nextHead < limit; nextHead += 1) {
        const chunk = await readJson(getChunkKey(nextHead));
        if (
          chunk.deviceId !== body.deviceId ||
          body.readings.length + chunk.readings.length > MAX_BATCH_SIZE
        ) {
          break;
        }
        body.readings.push(...chunk.readings);
        body.battery = chunk.battery ?? body.battery;
      }
      return { body, nextHead };
    });

  const removeBatch = async ({ body, nextHead }) => {
    const { head, unsentCount } = getState();
    await commitIndex({
      previousHead: head,
      head: nextHead,
      unsentCount: unsentCount - body.readings.length,
    });
    await deleteConfirmedChunks();
  };

  const deadLetterBatch = batch =>
    runLoaded(async ({ head }) => {
      await writeJson(`${keyPrefix}deadLetter/${head}`, batch.body);
      await removeBatch(batch);
    });

  const clearQueue = () =>
    runLoaded(async () => {
      await commitIndex(EMPTY_INDEX);
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.removeMany(
        keys.filter(key => key.startsWith(keyPrefix)),
      );
    });

  return {
    getState,
    subscribe,
    enqueue: enqueueReadings,
    peekBatch,
    deadLetterBatch,
    clear: clearQueue,
    load: () => runLoaded(() => {}),
    confirmBatch: batch => runLoaded(() => removeBatch(batch)),
  };
};
