import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Button, QueryState, Skeleton } from '../common';

const ThreadSkeleton = () => (
  <>
    <View style={styles.ownSkeleton}>
      <Skeleton width="60%" height={44} radius={radii.card} />
    </View>
    <Skeleton width="80%" height={110} radius={radii.card} />
    <View style={styles.ownSkeleton}>
      <Skeleton width="45%" height={44} radius={radii.card} />
    </View>
  </>
);

/** Above the oldest loaded message: `children` at the start of the thread, and the state of `query`. */
const ThreadHeader = ({ query, children }) => (
  <View style={styles.header}>
    {!query.hasNextPage && children}
    <QueryState
      query={query}
      skeleton={<ThreadSkeleton />}
      errorTitle="We couldn’t load your messages"
    >
      {() =>
        query.hasNextPage && (
          <Button
            variant="text"
            label="Show earlier messages"
            loading={query.isFetchingNextPage}
            disabled={query.isPaused}
            onPress={query.fetchNextPage}
          />
        )
      }
    </QueryState>
  </View>
);

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  ownSkeleton: { alignItems: 'flex-end' },
});

export default ThreadHeader;
