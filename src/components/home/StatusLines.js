import { StyleSheet } from 'react-native';
import { ALERT_KINDS } from '../../content/alerts';
import { useAlertedPatients } from '../../hooks/useFamily';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useRingNotices } from '../../hooks/useRingNotices';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { getDayOffset } from '../../utils/dates';
import { formatCount, getFirstName } from '../../utils/text';
import { AppText, Icon, Touchable } from '../common';
import { listAlertsWithoutTile } from './tileAlerts';

const ALERT_COLORS = { fill: colors.danger, color: colors.onPrimary };
const NOTICE_COLORS = { fill: colors.accentLight, color: colors.primaryDark };

const StatusLine = ({ icon, title, onPress, fill, color }) => {
  const { isVeryNarrow, isTextOnly } = useDisplay();
  return (
    <Touchable
      aria-label={title}
      onPress={onPress}
      style={[styles.line, { backgroundColor: fill }]}
    >
      {!isTextOnly && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="caption"
        weight="bold"
        color={color}
        style={styles.title}
      >
        {title}
      </AppText>
      {!isVeryNarrow && <Icon name="chevron-right" size={20} color={color} />}
    </Touchable>
  );
};

/** What large mode's tiles cannot show: every other open alert, then the most important notice. */
const StatusLines = ({ home, context }) => {
  const openRoute = useOpenRoute();
  const [ringNotice] = useRingNotices();
  const alertedPatients = useAlertedPatients();
  const alerts = listAlertsWithoutTile(home.openAlerts);
  const { encouragement } = home;
  const hasMessageToday =
    encouragement &&
    getDayOffset(encouragement.at, context.timeZone, context.now) === 0;

  return (
    <>
      {alerts.length === 1 && (
        <StatusLine
          {...ALERT_COLORS}
          icon="alert"
          title={ALERT_KINDS[alerts[0].kind].title}
          onPress={() => openRoute('AlertDetail', { alertId: alerts[0].id })}
        />
      )}
      {alerts.length > 1 && (
        <StatusLine
          {...ALERT_COLORS}
          icon="alert"
          title={`${home.openAlerts.length} alerts need attention`}
          onPress={() => openRoute('Alerts')}
        />
      )}
      {alertedPatients.map(({ ownerId, name, openAlertCount }) => (
        <StatusLine
          key={ownerId}
          {...ALERT_COLORS}
          icon="account-alert"
          title={`${getFirstName(name)} has ${formatCount(openAlertCount, 'new alert')}`}
          onPress={() => openRoute('SharedPatient', { ownerId })}
        />
      ))}
      {ringNotice && <StatusLine {...NOTICE_COLORS} {...ringNotice} />}
      {!ringNotice && hasMessageToday && (
        <StatusLine
          {...NOTICE_COLORS}
          icon="heart"
          title={`Message from ${getFirstName(encouragement.senderName)}`}
          onPress={() => openRoute('Encouragements')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  title: { flex: 1 },
});

export default StatusLines;
