import { StyleSheet, View } from 'react-native';
import {
  FOLLOW_UP_KINDS,
  formatFollowUpTime,
  getFollowUpStatus,
} from '../../content/followUps';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { colors, radii, spacing, useDisplay } from '../../theme';
import {
  Card,
  IconBadge,
  ListRow,
  Skeleton,
  SkeletonCard,
  StatusPill,
} from '../common';

const BADGE_SIZE = 40;

export const TimelineSkeleton = () => {
  const { isVeryNarrow } = useDisplay();
  return [0, 1, 2].map(index => (
    <View key={index} style={styles.item}>
      {!isVeryNarrow && (
        <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={radii.full} />
      )}
      <SkeletonCard lineCount={2} style={styles.skeletonCard} />
    </View>
  ));
};

/** A follow-up beside the timeline's rail. The rail continues to the next item unless `isLast`. */
const TimelineItem = ({ followUp, isNext = false, isLast }) => {
  const openRoute = useOpenRoute();
  const { timeZone } = useProfile();
  const { isVeryNarrow } = useDisplay();
  const { icon, tone } = FOLLOW_UP_KINDS[followUp.kind];
  const isPlanned = followUp.state === 'planned';

  return (
    <View style={styles.item}>
      {!isVeryNarrow && (
        <View style={styles.rail}>
          <IconBadge
            icon={icon}
            tone={isPlanned ? tone : 'neutral'}
            size={BADGE_SIZE}
            round
            solid={isPlanned}
          />
          {!isLast && <View style={styles.line} />}
        </View>
      )}
      <Card status={isNext ? 'selected' : undefined} style={styles.card}>
        <ListRow
          title={followUp.title}
          subtitle={formatFollowUpTime(followUp, timeZone)}
          onPress={() =>
            openRoute('FollowUpDetail', { followUpId: followUp.id })
          }
        >
          <StatusPill {...getFollowUpStatus(followUp)} style={styles.status} />
        </ListRow>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  line: {
    flex: 1,
    width: 2,
    marginBottom: -spacing.md,
    backgroundColor: colors.primaryBorder,
  },
  card: { flex: 1, paddingVertical: 2, paddingRight: spacing.md },
  skeletonCard: { flex: 1 },
  status: { marginTop: spacing.xs },
});

export default TimelineItem;
