import { StyleSheet, View } from 'react-native';
import { spacing, useDisplay } from '../../theme';
import { Card, Skeleton, SkeletonRows } from '../common';

const CardSkeleton = ({ style }) => (
  <Card style={style}>
    <Skeleton width="60%" />
    <Skeleton width="40%" height={40} />
    <Skeleton height={40} />
  </Card>
);

const HomeSkeleton = () => {
  const { isLarge } = useDisplay();
  return (
    <>
      <View style={[styles.values, !isLarge && styles.sideBySide]}>
        <CardSkeleton style={!isLarge && styles.half} />
        <CardSkeleton style={!isLarge && styles.half} />
      </View>
      <CardSkeleton />
      {!isLarge && <SkeletonRows count={2} />}
    </>
  );
};

const styles = StyleSheet.create({
  values: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});

export default HomeSkeleton;
