import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import ConfirmDialog from '../common/ConfirmDialog';

/** Asks before a screen with edited fields is left. Navigating from the submit handler passes. */
const UnsavedChangesGuard = ({ control, hasOtherChanges = false }) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(
    (isDirty || hasOtherChanges) && !isSubmitSuccessful,
    ({ data }) => {
      if (isSubmitting) {
        navigation.dispatch(data.action);
      } else {
        setBlockedAction(data.action);
      }
    },
  );

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      visible={Boolean(blockedAction)}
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
