import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeCrashReporter } from '../../../../dev/fakes/fakeOutputs';
import {
  NETWORK_ERROR,
  createRecordingHttp,
} from '../../../../test/ring/createRecordingHttp';
import { ApiError } from '../../../utils/errors';
import { createSpotReading } from '../createReading';
import { createReadingQueue } from '../readingQueue';
import { RETRY_DELAY_MS, createReadingUploader } from '../readingUploader';

const START = Date.parse('2026-01-01T00:00Z');
const STORAGE_METHODS = [
  'getItem',
  'setItem',
  'setMany',
  'removeMany',
  'getAllKeys',
];

const createReadings = (count, firstIndex = 0) =>
  Array.from({ length: count }, (_, index) =>
    createSpotReading('hr', 137, START + (firstIndex + index) * 60_000),
  );

// A second call with the first call's `http` acts as an app restart.
const launchApp = (http = createRecordingHttp()) => {
  const queue = createReadingQueue('patient-1');
  const crashReporter = createFakeCrashReporter();
  const uploader = createReadingUploader({
    queue,
    http,
    crashReporter,
    onUploaded: () => {},
  });
  const enqueueReadings = (readings, deviceId = 'ring-1') =>
    queue.enqueue({ deviceId, readings });
  return { ...uploader, queue, enqueue: enqueueReadings, http, crashReporter };
};

const listBatchSizes = http => http.batches.map(batch => batch.readings.length);

// Routes every storage call through `intercept(run, args)`, until the mocks are restored.
const interceptStorage = intercept =>
  STORAGE_METHODS.forEach(name => {
    const original = AsyncStorage[name];
    jest
      .spyOn(AsyncStorage, name)
      .mockImplementation((...args) =>
        intercept(() => original(...args), args),
      );
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('readings go oldest first in batches of 500', async () => {
  const { enqueue, upload, http } = launchApp();
  await enqueue(createReadings(1200).reverse());
  await upload();
  expect(listBatchSizes(http)).toEqual([500, 500, 200]);
  expect(http.listReadings()).toEqual(createReadings(1200));
});

test('small entries of one device share a batch', async () => {
  const { enqueue, upload, http } = launchApp();
  await enqueue(createReadings(2));
  await enqueue(createReadings(3, 2));
  await enqueue(createReadings(4), 'ring-2');
  await upload();
  expect(listBatchSizes(http)).toEqual([5, 4]);
});

test('a failed upload is kept and retried', async () => {
  const { enqueue, upload, queue, http } = launchApp();
  await enqueue(createReadings(3));
  http.error = NETWORK_ERROR;
  await upload();
  expect(queue.getState().unsentCount).toBe(3);
  http.error = null;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(listBatchSizes(http)).toEqual([3]);
});

test.each([401, 413, 429, 500])(
  'a batch answered with %i stays queued',
  async status => {
    const { enqueue, upload, queue, http } = launchApp();
    await enqueue(createReadings(3));
    http.error = new ApiError({ status, code: 'failed' });
    await upload();
    expect(queue.getState().unsentCount).toBe(3);
  },
);

test('a failed request is not reported', async () => {
  const { enqueue, upload, http, crashReporter } = launchApp();
  await enqueue(createReadings(3));
  http.error = NETWORK_ERROR;
  await upload();
  expect(crashReporter.getState().errors).toEqual([]);
});

test('a failure of storage is reported', async () => {
  const { enqueue, upload, crashReporter } = launchApp();
  const storageError = new Error('Disk I/O error');
  await enqueue(createReadings(3));
  interceptStorage(() => Promise.reject(storageError));
  await upload();
  expect(crashReporter.getState().errors).toEqual([storageError]);
});

test('a stopped uploader sends no further batch', async () => {
  const { enqueue, upload, stop, http } = launchApp();
  await enqueue(createReadings(1000));
  const post = jest.spyOn(http, 'post').mockImplementation(async () => {
    stop();
    return {};
  });
  await upload();
  expect(post).toHaveBeenCalledTimes(1);
});

describe('a batch refused with 422', () => {
  const refuseFirstBatch = async () => {
    const app = launchApp();
    await app.enqueue(createReadings(501));
    jest.spyOn(app.http, 'post').mockRejectedValueOnce(
      new ApiError({
        status: 422,
        code: 'invalid',
        message: 'Bad value 137',
      }),
    );
    await app.upload();
    return app;
  };

  test('does not block the next batch', async () => {
    const { http } = await refuseFirstBatch();
    expect(listBatchSizes(http)).toEqual([1]);
  });

  test('moves to the dead-letter list', async () => {
    await refuseFirstBatch();
    const stored = await AsyncStorage.getItem(
      'readings/patient-1/deadLetter/0',
    );
    expect(JSON.parse(stored).readings).toEqual(createReadings(500));
  });

  test('is reported without health data', async () => {
    const { crashReporter } = await refuseFirstBatch();
    expect(crashReporter.getState().errors).toEqual([
      new Error(
        'POST /readings refused a batch of 500 readings with status 422',
      ),
    ]);
  });
});

describe('killing the app', () => {
  // A full run makes 13 storage calls.
  const callCounts = Array.from({ length: 14 }, (_, index) => index);

  test.each(callCounts)(
    'after %i storage calls loses no queued reading and leaves no chunk',
    async callCount => {
      const { enqueue, upload, stop, http } = launchApp();
      await enqueue(createReadings(600));
      let remainingCount = callCount;
      interceptStorage(run =>
        remainingCount-- > 0 ? run() : Promise.reject(new Error('Killed')),
      );
      const isSecondQueued = await enqueue(createReadings(450, 600)).then(
        () => true,
        () => false,
      );
      await upload();
      stop();
      jest.restoreAllMocks();

      const restarted = launchApp(http);
      if (!isSecondQueued) {
        await restarted.enqueue(createReadings(450, 600));
      }
      await restarted.upload();
      expect(
        new Set(http.listReadings().map(reading => reading.startAt)).size,
      ).toBe(1050);
      expect(await AsyncStorage.getAllKeys()).toEqual([
        'readings/patient-1/index',
      ]);
    },
  );
});

test('queueing and confirming a batch move as many bytes with 50,000 queued as with 500', async () => {
  const measureStorageBytes = async queuedCount => {
    await AsyncStorage.clear();
    const { enqueue, queue } = launchApp();
    await enqueue(createReadings(queuedCount));
    let byteCount = 0;
    interceptStorage(async (run, args) => {
      const result = await run();
      byteCount += JSON.stringify([args, result]).length;
      return result;
    });
    await enqueue(createReadings(500, queuedCount));
    await queue.confirmBatch(await queue.peekBatch());
    jest.restoreAllMocks();
    return byteCount;
  };
  const shortQueueBytes = await measureStorageBytes(500);
  expect((await measureStorageBytes(50_000)) / shortQueueBytes).toBeCloseTo(
    1,
    2,
  );
});
