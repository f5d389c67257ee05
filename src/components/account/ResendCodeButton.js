import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatCount } from '../../utils/text';
import { Button, showErrorToast, showToast } from '../common';

const RESEND_DELAY_MS = 30_000;

/** Offers `resend()` once 30 seconds have passed since the last code was sent. */
const ResendCodeButton = ({ resend }) => {
  const [sentAt, setSentAt] = useState(Date.now);
  const [isSending, setIsSending] = useState(false);
  const secondsLeft = Math.ceil(
    (sentAt + RESEND_DELAY_MS - useNow(1000)) / 1000,
  );

  const handlePress = async () => {
    setIsSending(true);
    try {
      await resend();
      setSentAt(Date.now());
      showToast('We sent you a new code.');
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSending(false);
    }
  };

  return (
    <Button
      variant="text"
      label={
        secondsLeft > 0
          ? `Send a new code in ${formatCount(secondsLeft, 'second')}`
          : 'Send a new code'
      }
      disabled={secondsLeft > 0}
      loading={isSending}
      onPress={handlePress}
    />
  );
};

export default ResendCodeButton;
