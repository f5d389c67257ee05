import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button, ConfirmDialog } from '../common';

/** What the patient can do with a delayed or refused message. */
const UnsentActions = ({ message }) => {
  const { id, threadPath, body, isPhotoRefused } = message;
  const { outbox } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleSendText = () =>
    Promise.all([
      outbox.sendMessage(threadPath, body),
      outbox.deleteMessage(id),
    ]);

  return (
    <View style={styles.actions}>
      <Button
        compact
        variant="dangerText"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      {!isPhotoRefused && (
        <Button
          compact
          variant="outline"
          label="Try again"
          onPress={() => outbox.retryMessage(id)}
        />
      )}
      {isPhotoRefused && Boolean(body.text) && (
        <Button
          compact
          variant="outline"
          label="Send text only"
          onPress={handleSendText}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Delete this message?"
        message="We will stop trying to send it."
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});

export default UnsentActions;
