import { cartReducer } from './cartSlice';
import { doseRecordsReducer } from './doseRecordsSlice';
import { measurementChangesReducer } from './measurementChangesSlice';
import { notificationsReducer } from './notificationsSlice';
import { outboxReducer } from './outboxSlice';
import { paymentAttemptsReducer } from './paymentAttemptsSlice';

/**
 * The slices of `state.account`. They are persisted and belong to the signed-in account: sign-out
 * erases them, and after a 401 they are kept aside until the same account signs in again.
 */
export const accountReducers = {
  cart: cartReducer,
  doseRecords: doseRecordsReducer,
  measurementChanges: measurementChangesReducer,
  notifications: notificationsReducer,
  outbox: outboxReducer,
  paymentAttempts: paymentAttemptsReducer,
};
