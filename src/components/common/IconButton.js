import { StyleSheet } from 'react-native';
import { colors, radii, useDisplay } from '../../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  surface: { fill: colors.surface, color: colors.text },
  primary: { fill: colors.primary, color: colors.onPrimary },
  tint: { fill: colors.primaryTint, color: colors.primary },
  glass: { fill: colors.glass, color: colors.onPrimary },
  plain: { fill: colors.transparent, color: colors.text },
};

/** A round button. `label` is its accessible name, to which `badgeCount` is appended. */
const IconButton = ({
  icon,
  label,
  variant = 'surface',
  badgeCount = 0,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { minTapTarget } = useDisplay();
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      disabled={disabled}
      haptic="light"
      style={[
        styles.button,
        { width: minTapTarget, height: minTapTarget, backgroundColor: fill },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.35 },
});

export default IconButton;
