import { StyleSheet, View } from 'react-native';
import { MEASUREMENT_KINDS, MEASURES } from '../../content/measures';
import { useMeasurementChanges } from '../../hooks/useMeasurements';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useRingState } from '../../hooks/useRing';
import { colors, spacing } from '../../theme';
import { AppText, Button, IconBadge } from '../common';

const getTitle = ({ kind, range, to }, today) => {
  if (kind === 'sleep') {
    return 'No sleep recorded';
  }
  const currentName = range === 'day' ? 'today' : `this ${range}`;
  return `No readings ${to >= today ? currentName : `that ${range}`}`;
};

const getCause = ({ kind, latestDate }, { isViewer, needsRing, hasUnsent }) => {
  if (hasUnsent) {
    return 'A reading appears in the chart once it has been sent.';
  }
  if (MEASUREMENT_KINDS.includes(kind)) {
    return latestDate || isViewer
      ? 'Nothing was entered for this time.'
      : 'Add a reading from your own meter to start the chart.';
  }
  if (needsRing) {
    return 'Pair your ring and it will measure this by itself, day and night.';
  }
  return latestDate || isViewer
    ? 'The ring wasn’t worn then, or it hasn’t synced yet.'
    : 'Keep wearing your ring. Its readings appear here after it syncs.';
};

/** A period without data: the likely cause, and the one action that helps. */
const EmptyTrend = ({ trend, today, isViewer, onChangeDate }) => {
  const openRoute = useOpenRoute();
  const { status } = useRingState();
  const { kind, latestDate } = trend;
  const { icon, tone } = MEASURES[kind];
  const changes = useMeasurementChanges();
  const hasUnsent =
    !isViewer &&
    changes.some(
      ({ measurement, isDeletion }) => measurement.kind === kind && !isDeletion,
    );
  const needsRing =
    !isViewer &&
    !latestDate &&
    status === 'unpaired' &&
    !MEASUREMENT_KINDS.includes(kind);

  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={72} round />
      </View>
      <AppText variant="heading" align="center" role="heading">
        {getTitle(trend, today)}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {getCause(trend, { isViewer, needsRing, hasUnsent })}
      </AppText>
      {needsRing && (
        <Button
          label="Pair your ring"
          icon="bluetooth"
          onPress={() => openRoute('RingPairing')}
          style={styles.action}
        />
      )}
      {latestDate ? (
        <Button
          variant="outline"
          label="Show the latest readings"
          onPress={() => onChangeDate(latestDate)}
          style={styles.action}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  empty: { gap: spacing.sm, paddingVertical: spacing.md },
  badge: { alignItems: 'center', paddingBottom: spacing.xs },
  action: { marginTop: spacing.sm },
});

export default EmptyTrend;
