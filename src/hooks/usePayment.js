/** @import {Payment} from '../api/schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import {
  cancelPayment,
  createPayment,
  fetchPayment,
  fetchPaymentQuote,
} from '../api/payments';
import { ApiError } from '../utils/errors';
import { usePaymentAttempt } from './usePaymentAttempt';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 3000;

const QUERY_KEYS_AFFECTED_BY_MONEY = [
  ['me'],
  ['credits'],
  ['home'],
  ['payment-quote'],
  ['consultations'],
  ['orders'],
];

/** Refetches whatever a payment or a refund changes. */
export const invalidateMoneyQueries = queryClient =>
  QUERY_KEYS_AFFECTED_BY_MONEY.forEach(queryKey =>
    queryClient.invalidateQueries({ queryKey }),
  );

const openCheckoutPage = payment =>
  Linking.openURL(payment.checkoutUrl).catch(() => {
    throw new ApiError({
      code: 'no_browser',
      status: 400,
      message: 'We couldn’t open the payment page. It needs a web browser.',
    });
  });

/** Polls the payment `paymentId` while it is pending, and passes its final result to `onFinal`. */
const usePendingPayment = (paymentId, placeholderData, onFinal) => {
  const { http } = useServices();
  const { data: payment } = useQuery({
    queryKey: ['payments', paymentId],
    queryFn: () => fetchPayment(http, paymentId),
    enabled: Boolean(paymentId),
    placeholderData,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const isFinal = Boolean(payment) && payment.state !== 'pending';
  const handleFinal = useEffectEvent(() => onFinal(payment));
  useEffect(() => {
    if (isFinal) {
      handleFinal();
    }
  }, [isFinal, paymentId]);
  return isFinal ? undefined : payment;
};

/**
 * Pays for a consultation or an order, for `PaymentSummary` and `PayButton`. Only a tap sends a
 * payment, and a repeat after a lost response or a restart returns the first result.
 * @param {object} options
 * @param {string} options.scope Names the stored attempt, such as "checkout".
 * @param {number} options.price In cents, for display. The server computes what is charged.
 * @param {{consultationId: string} | {orderId: string}} [options.payable] An existing unpaid one.
 * @param {Payment | null} [options.pendingPayment] The pending payment of `payable`.
 * @param {object} [options.request] Without `payable`: the body that `createPayable` sends.
 * @param {(idempotencyKey: string) => Promise<object | null>} [options.createPayable] Resolves to a `payable`, or to null to stop before paying.
 * @param {Payment['state'] | 'unknown'} [options.initialFailure] How a payment on the previous screen ended.
 * @param {(payment: Payment) => void} [options.onPaid]
 * @param {(payment: Payment) => void} [options.onUnpaid] Hands a declined or pending payment over to another screen.
 */
export const usePayment = ({
  scope,
  price,
  payable,
  pendingPayment: knownPendingPayment,
  request = payable,
  createPayable = async () => payable,
  initialFailure,
  onPaid,
  onUnpaid,
}) => {
  const { haptics, http, queryClient, reportError } = useServices();
  const attempt = usePaymentAttempt(scope, request);
  const [applyCredits, setApplyCredits] = useState(true);
  const [failure, setFailure] = useState(initialFailure);

  const quoteQuery = useQuery({
    queryKey: ['payment-quote', price],
    queryFn: () => fetchPaymentQuote(http, price),
    staleTime: 0,
  });

  const handleResult = payment => {
    queryClient.setQueryData(['payments', payment.id], payment);
    invalidateMoneyQueries(queryClient);
    if (payment.state === 'succeeded') {
      haptics.trigger('success');
      attempt.endAttempt();
      onPaid?.(payment);
    } else if (onUnpaid) {
      attempt.endAttempt();
      onUnpaid(payment);
    } else if (payment.state === 'pending') {
      attempt.trackPayment(payment.id);
    } else {
      haptics.trigger('error');
      setFailure(payment.state);
      const isReusable = !payable && payment.state !== 'refunded';
      (isReusable ? attempt.renewPaymentKey : attempt.endAttempt)();
    }
  };

  const pendingPayment = usePendingPayment(
    knownPendingPayment?.id ?? attempt.pendingPaymentId,
    knownPendingPayment ?? undefined,
    handleResult,
  );

  const sendPayment = async () => {
    setFailure(undefined);
    const { creationKey, paymentKey } = await attempt.loadKeys();
    const target = await createPayable(creationKey);
    if (!target) {
      attempt.endAttempt();
      return;
    }
    // The server refuses one key with two bodies, and still allows only one live payment.
    const key = `${paymentKey}:${applyCredits}`;
    const payment = await createPayment(http, { ...target, applyCredits }, key);
    handleResult(payment);
    if (payment.checkoutUrl) {
      await openCheckoutPage(payment);
    }
  };

  const stopPayment = async () =>
    queryClient.setQueryData(
      ['payments', pendingPayment.id],
      await cancelPayment(http, pendingPayment.id),
    );

  const mutation = useMutation({
    mutationFn: action => action(),
    onError: error => {
      reportError(error);
      // After any other failure the result is unknown, so the keys are kept.
      if (error.code?.endsWith('_not_payable') || error.status === 404) {
        attempt.endAttempt();
      }
    },
  });
  const runAction = action =>
    mutation.mutateAsync(action).then(
      () => true,
      () => false,
    );

  const usableCredits = quoteQuery.data?.usableCredits;
  const creditsUsed =
    pendingPayment?.creditsUsed ?? (applyCredits ? (usableCredits ?? 0) : 0);

  return {
    price,
    quoteQuery,
    usableCredits,
    applyCredits,
    setApplyCredits,
    creditsUsed,
    amount: price - creditsUsed,
    pendingPayment,
    /** "declined", "expired", "refunded" or "unknown", after a payment that did not succeed. */
    failure,
    error: mutation.error,
    isSubmitting: mutation.isPending,
    /** Never rejects. Resolves to false when a request failed, which sets `error`. */
    pay: () => runAction(sendPayment),
    cancelPayment: () => runAction(stopPayment),
    openCheckout: () => runAction(() => openCheckoutPage(pendingPayment)),
  };
};
