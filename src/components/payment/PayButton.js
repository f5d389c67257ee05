import { useFormatMoney } from '../../hooks/useConfig';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errors';
import { AppText, Button, Notice } from '../common';
import PendingPayment from './PendingPayment';

const FAILURE_MESSAGES = {
  declined: 'Your payment was declined. You have not been charged.',
  expired: 'The payment was not finished. You can try again.',
  refunded: 'Your earlier payment was refunded. Tap Pay to start again.',
  unknown:
    'We couldn’t confirm your payment. Please try again. You won’t be charged twice.',
};

const getProblemMessage = ({ error, failure }) => {
  if (error) {
    return error.isRetryable
      ? FAILURE_MESSAGES.unknown
      : getErrorMessage(error);
  }
  return FAILURE_MESSAGES[failure];
};

/**
 * The footer of a `usePayment` result: Pay, or the pending payment, under any problem.
 * @param {object} props
 * @param {boolean} [props.isCheckingPrice] The caller is still loading the price.
 * @param {() => unknown} [props.onPress] Replaces `payment.pay`, to validate a form first.
 */
const PayButton = ({
  payment,
  disabled = false,
  isCheckingPrice = false,
  onPress = payment.pay,
}) => {
  const isOnline = useIsOnline();
  const formatMoney = useFormatMoney();
  const problemMessage = getProblemMessage(payment);
  const isChecking =
    isOnline && (isCheckingPrice || payment.quoteQuery.isLoading);

  return (
    <>
      {problemMessage ? (
        <Notice tone="danger" role="alert" message={problemMessage} />
      ) : null}
      {payment.pendingPayment ? (
        <PendingPayment payment={payment} isOnline={isOnline} />
      ) : (
        <Button
          icon="lock-outline"
          label={
            isChecking
              ? 'Checking the price…'
              : `Pay ${formatMoney(payment.amount)}`
          }
          loading={payment.isSubmitting || isChecking}
          disabled={disabled || !isOnline}
          onPress={onPress}
        />
      )}
      {!isOnline && (
        <AppText variant="caption" align="center">
          Paying needs a connection.
        </AppText>
      )}
    </>
  );
};

export default PayButton;
