import { StyleSheet, View } from 'react-native';
import { CHAT_INTRODUCTION } from '../../content/managerChat';
import { useConfig } from '../../hooks/useConfig';
import { useChatStatus } from '../../hooks/useManagerChat';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, Card, IconBadge, StatusPill } from '../common';

const DUTY_STATUSES = {
  onDuty: { label: 'On duty now', icon: 'check-circle', tone: 'primary' },
  offDuty: {
    label: 'Off duty now',
    icon: 'clock-outline',
    tone: 'accent',
  },
};

/** Who answers in the manager chat, and how soon. It is shown before the first message. */
const ChatWelcome = () => {
  const { emergencyNumber } = useConfig();
  const { isVeryNarrow } = useDisplay();
  const status = useChatStatus().data;
  return (
    <Card>
      <View style={styles.header}>
        {!isVeryNarrow && <IconBadge icon="hand-heart" size={56} round />}
        <View style={styles.title}>
          <AppText variant="heading" role="heading" color={colors.primary}>
            Your health manager
          </AppText>
          {status && (
            <StatusPill
              {...DUTY_STATUSES[status.isStaffOnDuty ? 'onDuty' : 'offDuty']}
            />
          )}
        </View>
      </View>
      <AppText>{CHAT_INTRODUCTION}</AppText>
      <AppText variant="caption">
        {`This chat is not for emergencies. In an emergency, call ${emergencyNumber}.`}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.xs },
});

export default ChatWelcome;
