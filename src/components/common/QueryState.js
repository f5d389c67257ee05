import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import CachedAge from './CachedAge';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

/** Renders the loading, offline or error state of `query`, or `children(data)` once there is data. */
const QueryState = ({
  query,
  skeleton = <SkeletonRows />,
  errorTitle,
  children,
}) => {
  if (query.data !== undefined) {
    return (
      <>
        <CachedAge query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="accent"
        title="This needs a connection"
        message="It will load by itself when you’re back online."
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={errorTitle}
        error={query.error}
        onRetry={query.refetch}
        retrying={query.isFetching}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      {skeleton}
    </View>
  );
};

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });

export default QueryState;
