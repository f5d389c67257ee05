import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/text';
import { Button, ConfirmDialog, Notice } from '../common';

const CONSEQUENCE =
  'This phone will stop getting readings, alerts and reminders. Everything already sent stays in your account.';

/** Signs out after a confirmation, which gives `reason` and warns when unsent data would be lost. */
const SignOutButton = ({ label = 'Sign out', reason, ...buttonProps }) => {
  const { session } = useServices();
  const { isOnboarded } = useProfile();
  const message = [reason, isOnboarded && CONSEQUENCE]
    .filter(Boolean)
    .join(' ');
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);

  const handlePress = async () => {
    setUnsentCount(await session.countUnsentItems());
    setIsConfirming(true);
  };

  return (
    <>
      <Button
        label={label}
        variant="outline"
        onPress={handlePress}
        {...buttonProps}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Sign out?"
        message={message}
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        cancelLabel="Stay signed in"
        onConfirm={session.signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone="danger"
            title={`${formatCount(unsentCount, 'item')} not sent yet`}
            message="Unsent readings, doses and messages are lost when you sign out. To keep them, stay signed in until you’re online."
          />
        )}
      </ConfirmDialog>
    </>
  );
};

export default SignOutButton;
