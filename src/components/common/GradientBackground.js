import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../../theme';

/** Fills its parent with the green gradient and a faint ring. The parent must clip its overflow. */
const GradientBackground = () => {
  const gradientId = useId();
  return (
    <View style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.primaryLight} />
            <Stop offset="0.45" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primaryDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Circle
          cx="88%"
          cy={70}
          r={108}
          fill="none"
          stroke={colors.accentLight}
          strokeOpacity={0.12}
          strokeWidth={26}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});

export default GradientBackground;
