import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MANAGER_THREAD_PATH } from '../../api/managerChat';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button, ConfirmDialog } from '../common';

/** What the patient can do with a delayed or refused message. */
const UnsentActions = ({ message }) => {
  const { id, isPhotoPending, isThreadClosed, refusal, text } = message;
  const { outbox } = useServices();
  const openRoute = useOpenRoute();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPhotoRefused = isPhotoPending && Boolean(refusal);

  const handleForward = () => {
    outbox.redirectMessage(id, MANAGER_THREAD_PATH);
    openRoute('Care', { section: 'chat' });
  };

  const actions = isThreadClosed
    ? [
        refusal && {
          label: 'Send to my health manager',
          onPress: handleForward,
        },
      ]
    : [
        isPhotoPending &&
          text && {
            label: 'Send text only',
            onPress: () => outbox.removePhoto(id),
          },
        !isPhotoRefused && {
          label: 'Try again',
          onPress: () => outbox.retryMessage(id),
        },
      ];

  return (
    <View style={styles.actions}>
      <Button
        compact
        variant="dangerText"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      {actions.filter(Boolean).map(action => (
        <Button
          key={action.label}
          compact
          variant="outline"
          style={styles.action}
          {...action}
        />
      ))}
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Delete this message?"
        message="It will not be sent."
        confirmLabel="Delete message"
        cancelLabel="Keep it"
        onConfirm={() => outbox.deleteMessage(id)}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    gap: spacing.sm,
  },
  action: { maxWidth: '100%' },
});

export default UnsentActions;
