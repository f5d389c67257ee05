import { StyleSheet, View } from 'react-native';
import { radii, tones, useDisplay } from '../../theme';
import Icon from './Icon';

/** An icon on a tinted square. `solid` inverts the tone and `round` makes a circle. */
const IconBadge = ({
  icon,
  tone = 'primary',
  size = 44,
  round = false,
  solid = false,
}) => {
  const { isLarge } = useDisplay();
  const { color, tint } = tones[tone];
  const side = isLarge ? size * 1.2 : size;
  return (
    <View
      style={[
        styles.badge,
        round && styles.round,
        { width: side, height: side, backgroundColor: solid ? color : tint },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={solid ? tint : color}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  round: { borderRadius: radii.full },
});

export default IconBadge;
