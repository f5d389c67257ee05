import { putDoseRecord } from '../api/medications';
import {
  doseRecorded,
  doseRecordSettled,
  selectRefusedDoseRecords,
  selectUnsentDoseRecords,
} from '../store/doseRecordsSlice';
import { createSendQueue } from './sendQueue';

/** Stores taken, skipped and undone doses on the phone, and sends them when it can. */
export const createDoseLog = ({ http, store, persistor, reportError }) => {
  const listUnsent = () => selectUnsentDoseRecords(store.getState());

  const { enqueue, flush, start, stop } = createSendQueue({
    store,
    persistor,
    reportError,
    listPending: listUnsent,
    sendItem: async sent => {
      const stored = await putDoseRecord(http, sent);
      store.dispatch(doseRecordSettled({ sent, stored }));
    },
    onRefused: sent => store.dispatch(doseRecordSettled({ sent })),
  });

  return {
    flush,
    start,
    stop,

    /**
     * @param {import('../utils/doses').Dose} dose
     * @param {'taken'|'skipped'|'undone'} status
     * @param {Date} [takenAt] For a dose that is logged afterwards.
     */
    recordDose: async (
      { medication, doseTimeId, date, time, units },
      status,
      takenAt,
    ) => {
      await enqueue(
        doseRecorded({
          medicationId: medication.id,
          doseTimeId,
          date,
          time,
          units,
          status,
          recordedAt: new Date().toISOString(),
          takenAt: takenAt?.toISOString(),
        }),
      );
      await flush();
    },

    countUnsent: () =>
      listUnsent().length + selectRefusedDoseRecords(store.getState()).length,
  };
};
