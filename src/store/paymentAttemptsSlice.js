import { createSlice } from '@reduxjs/toolkit';

/**
 * The idempotency keys of a purchase whose result is not final yet.
 * @typedef {object} PaymentAttempt
 * @property {string} requestJson What is being bought. The keys apply to this request only.
 * @property {string} creationKey Creates the consultation or order.
 * @property {string} paymentKey Creates the payment.
 * @property {string | null} pendingPaymentId
 * @property {number} savedAt Epoch milliseconds.
 */

const paymentAttemptsSlice = createSlice({
  name: 'paymentAttempts',
  initialState: {},
  reducers: {
    attemptSaved: (state, { payload: { scope, attempt } }) => {
      state[scope] = attempt;
    },
    attemptEnded: (state, { payload: scope }) => {
      delete state[scope];
    },
  },
});

export const { attemptEnded, attemptSaved } = paymentAttemptsSlice.actions;
export const paymentAttemptsReducer = paymentAttemptsSlice.reducer;

/** @returns {PaymentAttempt | undefined} */
export const selectPaymentAttempt = (state, scope) =>
  state.account.paymentAttempts[scope];
