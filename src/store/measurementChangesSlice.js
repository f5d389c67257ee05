import { createSlice } from '@reduxjs/toolkit';

/**
 * A blood pressure or glucose reading that was saved or deleted on this phone, until the server
 * confirms it.
 * @typedef {object} MeasurementChange
 * @property {string} changeId Distinguishes the change from a later one to the same reading.
 * @property {object} measurement The body of `POST /measurements`, whose `id` makes a resend harmless.
 * @property {boolean} isDeletion
 * @property {boolean} [isDelayed] An attempt failed, and another will follow.
 * @property {string} [refusal] The server's reason for refusing it. No attempt will follow.
 */

const measurementChangesSlice = createSlice({
  name: 'measurementChanges',
  initialState: [],
  reducers: {
    /** Appends the change, replacing an earlier one to the same reading. */
    measurementChangeQueued: (changes, { payload: change }) => [
      ...changes.filter(
        ({ measurement }) => measurement.id !== change.measurement.id,
      ),
      change,
    ],
    measurementChangeUpdated: (changes, { payload: fields }) =>
      changes.map(change =>
        change.changeId === fields.changeId ? { ...change, ...fields } : change,
      ),
    measurementChangeRemoved: (changes, { payload: changeId }) =>
      changes.filter(change => change.changeId !== changeId),
  },
});

export const {
  measurementChangeQueued,
  measurementChangeRemoved,
  measurementChangeUpdated,
} = measurementChangesSlice.actions;
export const measurementChangesReducer = measurementChangesSlice.reducer;

/** @returns {MeasurementChange[]} Oldest first. */
export const selectMeasurementChanges = state =>
  state.account.measurementChanges;
