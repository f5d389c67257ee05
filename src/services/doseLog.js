import { onlineManager } from '@tanstack/react-query';
import { putDoseRecord } from '../api/medications';
import {
  doseRecorded,
  doseRecordSettled,
  selectUnsentDoseRecords,
} from '../store/doseRecordsSlice';
import { isTransientError } from '../utils/errors';
import { createSingleFlight } from './taskScheduling';

const RETRY_DELAY_MS = 30_000;

/** Stores taken, skipped and undone doses on the phone, and sends them when it can. */
export const createDoseLog = ({ http, store, persistor, reportError }) => {
  let userId = null;
  let retryTimer;

  const listUnsent = () => selectUnsentDoseRecords(store.getState());

  const findNextRecord = () =>
    onlineManager.isOnline() &&
    userId &&
    userId === store.getState().session.userId
      ? listUnsent()[0]
      : undefined;

  const sending = createSingleFlight(async () => {
    clearTimeout(retryTimer);
    let sent;
    while ((sent = findNextRecord())) {
      try {
        const stored = await putDoseRecord(http, sent);
        store.dispatch(doseRecordSettled({ sent, stored }));
      } catch (error) {
        if (isTransientError(error)) {
          retryTimer = userId && setTimeout(sending.run, RETRY_DELAY_MS);
          return;
        }
        reportError(error);
        store.dispatch(doseRecordSettled({ sent }));
      }
    }
  });

  return {
    flush: sending.run,

    /**
     * @param {import('../utils/doses').Dose} dose
     * @param {'taken'|'skipped'|'undone'} status
     */
    recordDose: async (
      { medication, doseTimeId, date, time, units },
      status,
    ) => {
      store.dispatch(
        doseRecorded({
          medicationId: medication.id,
          doseTimeId,
          date,
          time,
          units,
          status,
          recordedAt: new Date().toISOString(),
        }),
      );
      await persistor.flush().catch(reportError);
      await sending.runAgain();
    },

    start: signedInUserId => {
      userId = signedInUserId;
      sending.runAgain();
    },

    stop: () => {
      userId = null;
      clearTimeout(retryTimer);
    },

    countUnsent: () => listUnsent().length,
  };
};
