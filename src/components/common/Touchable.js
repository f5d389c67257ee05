import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../theme';

/** The base of every control: minimum tap target, press feedback and an optional `haptic`. */
const Touchable = ({ onPress, haptic, style, ...pressableProps }) => {
  const { haptics } = useServices();
  const { minTapTarget } = useDisplay();

  const handlePress = () => {
    if (haptic) {
      haptics.trigger(haptic);
    }
    onPress?.();
  };

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        { minHeight: minTapTarget, minWidth: minTapTarget },
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });

export default Touchable;
