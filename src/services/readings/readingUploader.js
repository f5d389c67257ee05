import { postReadings } from '../../api/readings';
import { ApiError } from '../../utils/errors';
import { createSingleFlight } from '../taskScheduling';

export const RETRY_DELAY_MS = 30 * 1000;
const UNPROCESSABLE_STATUS = 422;

// The server will never accept the batch: it is malformed, or its device does not exist.
const isPermanentRefusal = error =>
  error.status === UNPROCESSABLE_STATUS || error.code === 'not_found';

/**
 * Drains one account's reading queue, oldest batch first.
 *
 * @param {object} options `queue`, `http`, `crashReporter` and `onUploaded()`.
 * @returns {{upload: () => Promise<void>, stop: () => void}} `upload` never rejects. After
 *   `stop` nothing is sent, so that no reading leaves under another account's token.
 */
export const createReadingUploader = options => {
  const { queue, http, crashReporter, onUploaded } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  let retryTimer;

  const sendBatch = async batch => {
    try {
      await postReadings(http, batch.body, { signal });
    } catch (error) {
      if (signal.aborted || !isPermanentRefusal(error)) {
        throw error;
      }
      await queue.deadLetterBatch(batch);
      // The server's error can quote readings, so the report is a new error.
      crashReporter.notify(
        new Error(
          `POST /readings refused a batch of ${batch.body.readings.length} readings with status ${error.status}`,
        ),
      );
      return;
    }
    if (!signal.aborted) {
      await queue.confirmBatch(batch);
    }
  };

  const drainQueue = async () => {
    clearTimeout(retryTimer);
    let sentCount = 0;
    try {
      let batch = await queue.peekBatch();
      while (batch && !signal.aborted) {
        await sendBatch(batch);
        sentCount += 1;
        batch = await queue.peekBatch();
      }
    } catch (error) {
      if (!signal.aborted) {
        if (!(error instanceof ApiError)) {
          crashReporter.notify(error);
        }
        retryTimer = setTimeout(drain.run, RETRY_DELAY_MS);
      }
    }
    if (sentCount > 0 && !signal.aborted) {
      onUploaded();
    }
  };

  const drain = createSingleFlight(drainQueue);

  const stopUploads = () => {
    abortController.abort();
    clearTimeout(retryTimer);
  };

  return { upload: drain.runAgain, stop: stopUploads };
};
