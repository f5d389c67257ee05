import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { useServices } from '../../hooks/useServices';
import { colors, spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { AppText, Button, ConfirmDialog, Icon } from '../common';

const describeStatus = (message, emergencyNumber) => {
  const advice = `In an emergency, call ${emergencyNumber}.`;
  switch (message.status) {
    case 'sending':
      return { icon: 'clock-outline', text: `Sending… ${advice}` };
    case 'waiting':
      return { icon: 'clock-outline', text: `Not sent yet. ${advice}` };
    case 'failed':
      return {
        icon: 'alert-circle',
        text: `Not sent. ${message.refusal} ${advice}`,
        color: colors.danger,
      };
    default:
      return { icon: 'check', text: `Sent ${formatTime(message.at)}` };
  }
};

/** The delivery state under one of the patient's messages, with its actions after a failure. */
const MessageStatus = ({ message }) => {
  const { outbox } = useServices();
  const { emergencyNumber } = useConfig();
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    icon,
    text,
    color = colors.textSecondary,
  } = describeStatus(message, emergencyNumber);

  return (
    <>
      <AppText variant="caption" color={color} align="right" aria-live="polite">
        <Icon name={icon} size={14} color={color} /> {text}
      </AppText>
      {message.hasActions && (
        <View style={styles.actions}>
          <Button
            compact
            variant="dangerText"
            label="Delete"
            onPress={() => setIsConfirming(true)}
          />
          <Button
            compact
            variant="outline"
            label="Try again"
            onPress={() => outbox.retryMessage(message.id)}
          />
          <ConfirmDialog
            visible={isConfirming}
            destructive
            title="Delete this message?"
            message="We will stop trying to send it."
            confirmLabel="Delete message"
            cancelLabel="Keep it"
            onConfirm={() => outbox.deleteMessage(message.id)}
            onCancel={() => setIsConfirming(false)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});

export default MessageStatus;
