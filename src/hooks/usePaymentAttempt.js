import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import {
  attemptEnded,
  attemptSaved,
  selectPaymentAttempt,
} from '../store/paymentAttemptsSlice';
import { DAY_MS } from '../utils/timeUnits';
import { useServices } from './useServices';

// Every payment is final long before this, so the same request after it is a new purchase.
const MAX_ATTEMPT_AGE_MS = DAY_MS;

/** Keeps the idempotency keys of `request` under `scope`, across a restart. */
export const usePaymentAttempt = (scope, request) => {
  const { persistor, store } = useServices();
  const requestJson = JSON.stringify(request);

  const selectCurrentAttempt = state => {
    const attempt = selectPaymentAttempt(state, scope);
    const isCurrent =
      attempt?.requestJson === requestJson &&
      Date.now() - attempt.savedAt < MAX_ATTEMPT_AGE_MS;
    return isCurrent ? attempt : undefined;
  };

  const saveAttempt = changes => {
    const attempt = {
      requestJson,
      creationKey: createUuid(),
      paymentKey: createUuid(),
      pendingPaymentId: null,
      ...selectCurrentAttempt(store.getState()),
      ...changes,
      savedAt: Date.now(),
    };
    store.dispatch(attemptSaved({ scope, attempt }));
    return attempt;
  };

  return {
    pendingPaymentId: useSelector(selectCurrentAttempt)?.pendingPaymentId,
    /** Resolves to the keys once they are on disk, so that a crash cannot lose them. */
    loadKeys: async () => {
      const attempt = saveAttempt();
      await persistor.flush();
      return attempt;
    },
    trackPayment: paymentId => saveAttempt({ pendingPaymentId: paymentId }),
    /** The next payment is a new one, for the same consultation or order. */
    renewPaymentKey: () =>
      saveAttempt({ paymentKey: createUuid(), pendingPaymentId: null }),
    endAttempt: () => store.dispatch(attemptEnded(scope)),
  };
};
