import { Button, Notice } from '../common';

/** What the patient can do while the result of a `usePayment` payment is not known. */
const PendingPayment = ({ payment, isOnline }) => {
  const hasCheckoutPage = Boolean(payment.pendingPayment.checkoutUrl);
  return (
    <>
      <Notice
        role="status"
        aria-live="polite"
        icon="clock-outline"
        title={
          hasCheckoutPage ? 'Waiting for your payment' : 'Checking your payment'
        }
        message={
          hasCheckoutPage
            ? 'Finish on the payment page, then come back.'
            : 'There is no need to pay again.'
        }
      />
      {hasCheckoutPage && (
        <Button
          icon="open-in-new"
          label="Open payment page"
          disabled={!isOnline || payment.isSubmitting}
          onPress={payment.openCheckout}
        />
      )}
      <Button
        variant="text"
        label="Stop this payment"
        disabled={!isOnline}
        loading={payment.isSubmitting}
        onPress={payment.cancelPayment}
      />
    </>
  );
};

export default PendingPayment;
