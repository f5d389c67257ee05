import { createSlice } from '@reduxjs/toolkit';
import { addDays } from '../utils/dates';
import { getDoseKey } from '../utils/doses';

const RETENTION_DAY_COUNT = 14;

const isSameAnswer = (first, second) =>
  first?.recordedAt === second.recordedAt && first.status === second.status;

const isLastTaken = (record, records) =>
  record.status === 'taken' &&
  !records.some(
    ({ medicationId, status, date }) =>
      medicationId === record.medicationId &&
      status === 'taken' &&
      date > record.date,
  );

/**
 * The dose records made on this phone, by dose key. A confirmed record is kept for a while, so
 * that a stale or cached list can never show a taken dose as due again. Each medicine's last
 * taken dose is kept for the interval check, since the server lists only seven days.
 */
const doseRecordsSlice = createSlice({
  name: 'doseRecords',
  initialState: {},
  reducers: {
    doseRecorded(recordsByKey, { payload: record }) {
      recordsByKey[getDoseKey(record)] = { ...record, isUnsent: true };
      const records = Object.values(recordsByKey);
      const cutoffDate = addDays(record.date, -RETENTION_DAY_COUNT);
      records
        .filter(({ isUnsent, date }) => !isUnsent && date < cutoffDate)
        .filter(oldRecord => !isLastTaken(oldRecord, records))
        .forEach(oldRecord => delete recordsByKey[getDoseKey(oldRecord)]);
    },
    /**
     * Replaces `sent` with `stored`. Without `stored`, the server refused it: it stays on this
     * phone with `isRefused`, so that a taken dose is not offered again. A newer answer stays.
     */
    doseRecordSettled(recordsByKey, { payload: { sent, stored } }) {
      const key = getDoseKey(sent);
      if (isSameAnswer(recordsByKey[key], sent)) {
        recordsByKey[key] = stored ?? {
          ...sent,
          isUnsent: false,
          isRefused: true,
        };
      }
    },
    /** Clears `isRefused`. With `shouldResend`, those records are queued again. */
    refusalsCleared(recordsByKey, { payload: { shouldResend } }) {
      Object.values(recordsByKey)
        .filter(({ isRefused }) => isRefused)
        .forEach(record =>
          Object.assign(record, { isRefused: false, isUnsent: shouldResend }),
        );
    },
  },
});

export const { doseRecorded, doseRecordSettled, refusalsCleared } =
  doseRecordsSlice.actions;
export const doseRecordsReducer = doseRecordsSlice.reducer;

export const selectDoseRecordsByKey = state => state.account.doseRecords;

export const selectUnsentDoseRecords = state =>
  Object.values(selectDoseRecordsByKey(state)).filter(
    ({ isUnsent }) => isUnsent,
  );

export const selectRefusedDoseRecords = state =>
  Object.values(selectDoseRecordsByKey(state)).filter(
    ({ isRefused }) => isRefused,
  );
