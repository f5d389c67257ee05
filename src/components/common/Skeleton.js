import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

/** A pulsing block; compose several in the shape of the content that is loading. */
const Skeleton = ({
  width = '100%',
  height = 16,
  radius = spacing.sm,
  style,
}) => {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let isMounted = true;
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 900,
        useNativeDriver: true,
        isInteraction: false,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    const startPulse = async () => {
      if (!(await AccessibilityInfo.isReduceMotionEnabled()) && isMounted) {
        pulse.start();
      }
    };
    startPulse();
    return () => {
      isMounted = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius, opacity },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  block: { backgroundColor: colors.primaryTint },
});

export default Skeleton;
