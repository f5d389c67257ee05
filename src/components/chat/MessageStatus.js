import { StyleSheet } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { colors } from '../../theme';
import { formatTime } from '../../utils/dates';
import { AppText, Icon, Notice } from '../common';
import UnsentActions from './UnsentActions';

/** The delivery state under one of the patient's messages, with its actions after a failure. */
const MessageStatus = ({ message }) => {
  const { emergencyNumber } = useConfig();
  const advice = `In an emergency, call ${emergencyNumber}.`;
  const unsentLabel = {
    sending: `Sending… ${advice}`,
    waiting: 'Not sent yet',
  }[message.status];

  return (
    <>
      {message.status === 'failed' ? (
        <Notice
          tone="danger"
          role="alert"
          aria-live="polite"
          message={`Not sent. ${message.refusal} ${advice}`}
          style={styles.refusal}
        />
      ) : (
        <AppText variant="caption" align="right" aria-live="polite">
          <Icon
            name={unsentLabel ? 'clock-outline' : 'check'}
            size={14}
            color={colors.textSecondary}
          />{' '}
          {unsentLabel ?? `Sent ${formatTime(message.at)}`}
        </AppText>
      )}
      {message.hasActions && <UnsentActions message={message} />}
    </>
  );
};

const styles = StyleSheet.create({ refusal: { alignSelf: 'stretch' } });

export default MessageStatus;
