import { StyleSheet } from 'react-native';
import { RING_STATUSES } from '../../content/ring';
import { useNow } from '../../hooks/useNow';
import { colors, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { capitalize, formatCount } from '../../utils/text';
import {
  AppText,
  Card,
  ListRow,
  RingIllustration,
  RowGroup,
  StatusPill,
} from '../common';
import BatteryRow from './BatteryRow';

/** The paired ring's name, connection, battery and last sync. `children` go between the two cards. */
const RingSummary = ({ ringState, children }) => {
  const { device, status, battery, lastSyncAt, unsentCount } = ringState;
  const { label, icon, tone } = RING_STATUSES[status];
  const now = useNow();

  return (
    <>
      <Card style={styles.card}>
        <RingIllustration size={112} />
        <AppText
          variant="heading"
          role="heading"
          color={colors.primary}
          align="center"
        >
          {device.model}
        </AppText>
        {device.name ? (
          <AppText variant="caption" align="center">
            {device.name}
          </AppText>
        ) : null}
        <StatusPill label={label} icon={icon} tone={tone} style={styles.pill} />
      </Card>
      {children}
      <RowGroup>
        {battery && <BatteryRow battery={battery} />}
        <ListRow
          icon="sync"
          title="Last sync"
          value={
            lastSyncAt
              ? capitalize(formatAge(lastSyncAt, undefined, now))
              : 'Not yet'
          }
        />
        {unsentCount > 0 && (
          <ListRow
            icon="cloud-upload-outline"
            tone="accent"
            title={`${formatCount(unsentCount, 'reading')} waiting`}
            subtitle="Saved on this phone, and sent when you’re online."
          />
        )}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  pill: { alignSelf: 'center', marginTop: spacing.xs },
});

export default RingSummary;
