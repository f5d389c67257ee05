import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/text';
import { Button, ConfirmDialog, Notice } from '../common';

/** Signs out after a confirmation, which warns when unsent data would be lost. */
const SignOutButton = ({ label = 'Sign out', ...buttonProps }) => {
  const { session } = useServices();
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
        message="This phone will stop syncing your ring and showing alerts and reminders. Everything already sent stays in your account."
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
