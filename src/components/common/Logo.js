import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { colors } from '../../theme';

const Logo = ({ size = 108 }) => {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={colors.accentTint} />
            <Stop offset="0.5" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.accentText} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        <Circle cx={50} cy={50} r={37} fill={colors.primaryDark} />
        <Path
          d="M24 51h12l7-16 12 31 7-15h14"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export default Logo;
