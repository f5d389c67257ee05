import { StyleSheet, View } from 'react-native';
import { formatAlertSummary, formatAlertTitle } from '../../content/alerts';
import { useAlert } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useNow';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { colors, radii, spacing, useDisplay } from '../../theme';
import ComposerAttachment from '../chat/ComposerAttachment';
import { AppText, Icon, IconBadge, Touchable } from '../common';

const useAlertTexts = alert => {
  const context = { timeZone: useProfile().timeZone, now: useNow() };
  return alert
    ? {
        title: formatAlertTitle(alert, context),
        summary: formatAlertSummary(alert, context),
      }
    : { title: 'Your alert' };
};

/** The alert that the next message will be about. */
export const PendingAlert = ({ alertId, onRemove }) => {
  const { title } = useAlertTexts(useAlert(alertId).data);
  return (
    <ComposerAttachment
      leading={<IconBadge icon="alert" tone="danger" />}
      label={title}
      shortLabel="Alert"
      removeLabel="Remove alert"
      onRemove={onRemove}
    />
  );
};

/** The alert inside a message. An unsent message has only the `alertId`. */
export const QuotedAlert = ({ alert, alertId = alert.id }) => {
  const openRoute = useOpenRoute();
  const { isVeryNarrow } = useDisplay();
  const { title, summary } = useAlertTexts(alert);
  return (
    <Touchable
      onPress={() => openRoute('AlertDetail', { alertId })}
      style={styles.quote}
    >
      {!isVeryNarrow && <Icon name="alert" size={20} color={colors.danger} />}
      <View style={styles.texts}>
        <AppText weight="medium" color={colors.danger}>
          {title}
        </AppText>
        {summary && <AppText variant="caption">{summary}</AppText>}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.dangerTint,
  },
  texts: { flexShrink: 1 },
});
