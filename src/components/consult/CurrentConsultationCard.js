import { StyleSheet, View } from 'react-native';
import { CONSULTATION_STATES } from '../../content/consultations';
import { useNow } from '../../hooks/useNow';
import { colors, spacing, useDisplay } from '../../theme';
import { formatAge } from '../../utils/dates';
import { AppText, GradientCard, IconBadge } from '../common';

const getHeadline = ({ doctor, hasUnread, state }) => {
  if (hasUnread) {
    return state === 'active'
      ? `${doctor.name} has replied`
      : `News from ${doctor.name}`;
  }
  return doctor.name;
};

/** An ongoing or unread consultation, at the top of the Consult tab. */
const CurrentConsultationCard = ({ consultation, onPress }) => {
  const { isVeryNarrow } = useDisplay();
  const now = useNow();
  const { complaint, lastReplyAt, openedAt, state } = consultation;
  const age = formatAge(lastReplyAt ?? openedAt, undefined, now);
  return (
    <GradientCard onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.onPrimaryMuted}>
          {CONSULTATION_STATES[state].label} · {age}
        </AppText>
        <AppText variant="heading" color={colors.onPrimary}>
          {getHeadline(consultation)}
        </AppText>
        <AppText
          variant="caption"
          color={colors.onPrimaryMuted}
          numberOfLines={2}
        >
          {complaint}
        </AppText>
      </View>
      {!isVeryNarrow && <IconBadge icon="arrow-right" tone="glass" round />}
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

export default CurrentConsultationCard;
