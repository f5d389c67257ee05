import { createSlice } from '@reduxjs/toolkit';
import { addDays } from '../utils/dates';
import { getDoseKey } from '../utils/doses';

const RETENTION_DAY_COUNT = 14;

const isSameAnswer = (first, second) =>
  first?.recordedAt === second.recordedAt && first.status === second.status;

/**
 * The dose records made on this phone, by dose key. A confirmed record is kept for a while, so
 * that a stale or cached list can never show a taken dose as due again.
 */
const doseRecordsSlice = createSlice({
  name: 'doseRecords',
  initialState: {},
  reducers: {
    doseRecorded(recordsByKey, { payload: record }) {
      const cutoffDate = addDays(record.date, -RETENTION_DAY_COUNT);
      Object.entries(recordsByKey)
        .filter(([, { isUnsent, date }]) => !isUnsent && date < cutoffDate)
        .forEach(([key]) => delete recordsByKey[key]);
      recordsByKey[getDoseKey(record)] = { ...record, isUnsent: true };
    },
    /** Replaces `sent` with `stored`, or drops it when the server refused it. A newer answer stays. */
    doseRecordSettled(recordsByKey, { payload: { sent, stored } }) {
      const key = getDoseKey(sent);
      if (!isSameAnswer(recordsByKey[key], sent)) {
        return;
      }
      if (stored) {
        recordsByKey[key] = stored;
      } else {
        delete recordsByKey[key];
      }
    },
  },
});

export const { doseRecorded, doseRecordSettled } = doseRecordsSlice.actions;
export const doseRecordsReducer = doseRecordsSlice.reducer;

export const selectDoseRecordsByKey = state => state.account.doseRecords;

export const selectUnsentDoseRecords = state =>
  Object.values(selectDoseRecordsByKey(state)).filter(
    ({ isUnsent }) => isUnsent,
  );
