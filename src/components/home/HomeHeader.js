import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { colors, spacing, useDisplay } from '../../theme';
import {
  formatAge,
  formatDate,
  formatLongDate,
  toWallClock,
} from '../../utils/dates';
import { formatCount, getFirstName } from '../../utils/text';
import {
  AppText,
  GradientHeader,
  IconButton,
  Logo,
  ReadAloudButton,
  StatusPill,
  Touchable,
} from '../common';
import AlertsButton from './AlertsButton';

const getGreeting = ({ timeZone, now }) => {
  const hour = toWallClock(now, timeZone).hour();
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
};

const formatRingSync = (
  { lastSyncAt, battery },
  { timeZone, now },
  isSmallPhone,
) => {
  const sync = lastSyncAt
    ? `Synced ${formatAge(lastSyncAt, timeZone, now)}`
    : 'Not synced yet';
  return battery === null || isSmallPhone ? sync : `${sync} · ${battery}%`;
};

const HeaderPill = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
    <StatusPill tone="glass" icon={icon} label={label} />
  </Touchable>
);

/** Greets by name where the name fits beside the buttons. Large mode has the name alone, or else the logo. */
const Greeting = ({ greeting, firstName, buttonCount }) => {
  const { isLarge, width, minTapTarget, estimateMinWidth } = useDisplay();
  const availableWidth =
    width - 2 * spacing.lg - buttonCount * (minTapTarget + spacing.xs);
  const fullGreeting = `${greeting}, ${firstName}`;
  const fittingTitle = (isLarge ? [firstName] : [fullGreeting, greeting])
    .flatMap(text => ['heading', 'body'].map(variant => ({ text, variant })))
    .find(
      ({ text, variant }) => estimateMinWidth(text, variant) <= availableWidth,
    );

  return fittingTitle ? (
    <AppText
      role="heading"
      variant={fittingTitle.variant}
      weight="bold"
      color={colors.onPrimary}
    >
      {fittingTitle.text}
    </AppText>
  ) : (
    <View accessible role="heading" aria-label={fullGreeting}>
      <Logo size={minTapTarget - spacing.sm} />
    </View>
  );
};

/** The greeting, ring sync and credits, with the read-aloud, Alerts and Me buttons. `children` go below. */
const HomeHeader = ({
  name,
  isNewcomer,
  creditBalance,
  ring,
  alertCount,
  readAloudText,
  context,
  children,
}) => {
  const { isLarge, isSmallPhone } = useDisplay();
  const openRoute = useOpenRoute();
  const returningGreeting = isSmallPhone ? 'Hello' : getGreeting(context);
  const greeting = isNewcomer ? 'Welcome' : returningGreeting;

  return (
    <GradientHeader style={!isLarge && styles.headerWithPills}>
      <View style={styles.topRow}>
        <View style={styles.titles}>
          {!isLarge && (
            <AppText variant="caption" color={colors.onPrimaryMuted}>
              {(isSmallPhone ? formatDate : formatLongDate)(
                context.now,
                context.timeZone,
              )}
            </AppText>
          )}
          <Greeting
            greeting={greeting}
            firstName={getFirstName(name)}
            buttonCount={readAloudText ? 3 : 2}
          />
        </View>
        {readAloudText ? (
          <ReadAloudButton text={readAloudText} variant="glass" />
        ) : null}
        <AlertsButton ownAlertCount={alertCount} />
        <IconButton
          icon="account-outline"
          label="Me"
          variant="glass"
          onPress={() => openRoute('Me')}
        />
      </View>
      {!isLarge && (
        <View style={styles.pills}>
          {ring && (
            <HeaderPill
              icon="circle-double"
              label={formatRingSync(ring, context, isSmallPhone)}
              onPress={() => openRoute('Devices')}
            />
          )}
          <HeaderPill
            icon="star-four-points"
            label={formatCount(creditBalance, 'credit')}
            onPress={() => openRoute('Credits')}
          />
        </View>
      )}
      {children}
    </GradientHeader>
  );
};

const styles = StyleSheet.create({
  headerWithPills: { gap: 0, paddingBottom: spacing.xs },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
  pill: { maxWidth: '100%', justifyContent: 'center' },
});

export default HomeHeader;
