import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import ConfirmDialog from '../common/ConfirmDialog';

/**
 * Asks before a screen with edited fields is left. A navigation during a save waits for its
 * result: it proceeds after a success, and asks after a failure.
 */
const UnsavedChangesGuard = ({
  control,
  hasOtherChanges = false,
  onDiscard,
}) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(
    (isDirty || hasOtherChanges) && !isSubmitSuccessful,
    ({ data }) => setBlockedAction(data.action),
  );

  useEffect(() => {
    if (blockedAction && isSubmitSuccessful) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, isSubmitSuccessful, navigation]);

  const handleDiscard = () => {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      visible={Boolean(blockedAction) && !isSubmitting && !isSubmitSuccessful}
      destructive
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default UnsavedChangesGuard;
