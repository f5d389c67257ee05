import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  ErrorState,
  RingIllustration,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import { RING_STATUSES } from '../../content/ring';
import { useRingState } from '../../hooks/useRing';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../theme';
import PairedRing from './PairedRing';

const DevicesScreen = ({ navigation }) => {
  const { ring } = useServices();
  const ringState = useRingState();
  const { status, device } = ringState;
  const openPairing = () => navigation.navigate('RingPairing');

  const renderContent = () => {
    if (device && RING_STATUSES[status]) {
      return <PairedRing ringState={ringState} onPair={openPairing} />;
    }
    if (status === 'loadFailed') {
      return (
        <ErrorState
          title="We couldn’t check for your ring"
          message="We can’t reach Ringwell just now. Please try again."
          onRetry={ring.sync}
        />
      );
    }
    if (status === 'unpaired') {
      return (
        <EmptyState
          illustration={<RingIllustration />}
          title="No ring paired"
          message="A ring measures your heart rate, blood oxygen and sleep, day and night."
          actionLabel="Pair your ring"
          actionIcon="bluetooth"
          onAction={openPairing}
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
        <Card style={styles.summarySkeleton}>
          <Skeleton width={112} height={112} radius={radii.full} />
          <Skeleton width="40%" height={22} />
          <Skeleton width="30%" />
        </Card>
        <SkeletonRows count={2} />
      </View>
    );
  };

  return (
    <Screen
      title="Devices"
      onRefresh={ring.sync}
      offlineMessage="Your ring still syncs. Pairing and unpairing need a connection."
    >
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  summarySkeleton: { alignItems: 'center', gap: spacing.md },
});

export default DevicesScreen;
