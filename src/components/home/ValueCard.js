import { StyleSheet } from 'react-native';
import {
  describeValue,
  formatStatus,
  getValueStatus,
  LATEST_METRICS,
} from '../../content/latestVitals';
import { spacing, tones } from '../../theme';
import Sparkline from '../charts/Sparkline';
import { Card } from '../common';
import IconLabel from './IconLabel';
import MetricValue from './MetricValue';

const CARD_STATUSES = { primary: 'normal', danger: 'danger' };

/** The latest heart rate or SpO₂, with its last 24 hours, its status and its age. */
const ValueCard = ({ kind, latest, context, isCompact, onPress, style }) => {
  const { title, icon, tone, unit } = LATEST_METRICS[kind];
  const status = getValueStatus(latest, context);
  const isOld = status.tone === 'neutral';
  return (
    <Card
      accessible
      aria-label={describeValue(kind, latest, context)}
      status={CARD_STATUSES[status.tone]}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <IconLabel
        icon={icon}
        tone={tone}
        text={title}
        variant={isCompact ? 'caption' : 'body'}
        iconSize={isCompact ? 16 : 20}
      />
      <MetricValue
        text={latest && `${Math.round(latest.value)} ${unit}`}
        isMuted={isOld}
      />
      {latest?.sparkline.some(Boolean) && (
        <Sparkline values={latest.sparkline} {...tones[tone]} />
      )}
      <IconLabel
        icon={status.icon}
        iconSize={14}
        tone={status.tone === 'primary' ? 'neutral' : status.tone}
        text={formatStatus(status, isCompact || isOld ? '\n' : ' · ')}
        variant="axis"
        weight="regular"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs + 2, paddingHorizontal: spacing.md },
});

export default ValueCard;
