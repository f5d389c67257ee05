import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

/** The loading shape of a `RowGroup`. */
const SkeletonRows = ({ count = 4 }) => (
  <RowGroup>
    {Array.from({ length: count }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={44} height={44} radius={radii.badge} />
        <View style={styles.lines}>
          <Skeleton width="65%" />
          <Skeleton width="40%" height={12} />
        </View>
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonRows;
