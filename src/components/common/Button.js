import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing, useDisplay } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const BUTTON_HEIGHT = 56;
// On a narrow screen a longer label wraps, which would strand the icon at the edge.
const MAX_NARROW_LABEL_LENGTH = 19;

const VARIANTS = {
  primary: { fill: colors.primary, color: colors.onPrimary, haptic: 'medium' },
  dark: { fill: colors.primaryDark, color: colors.onPrimary, haptic: 'medium' },
  danger: { fill: colors.danger, color: colors.onPrimary, haptic: 'heavy' },
  outline: {
    fill: colors.surface,
    color: colors.primary,
    border: colors.primary,
  },
  dangerOutline: {
    fill: colors.surface,
    color: colors.danger,
    border: colors.danger,
  },
  text: { fill: colors.transparent, color: colors.primary },
  dangerText: { fill: colors.transparent, color: colors.danger },
};

const getDisabledVariant = ({ fill }) => ({
  fill: fill === colors.transparent ? fill : colors.disabled,
  color: colors.textSecondary,
});

/**
 * Ignores presses while `loading`, and while a promise returned by `onPress` is pending.
 * @param {object} props
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {boolean} [props.compact] A pill for use inside a row.
 */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  style,
  ...touchableProps
}) => {
  const { minTapTarget, isNarrow, isVeryNarrow, isTextOnly } = useDisplay();
  const hasIconSpace =
    !isVeryNarrow && !(isNarrow && label.length > MAX_NARROW_LABEL_LENGTH);
  const isRunning = useRef(false);
  const {
    fill,
    color,
    border = fill,
    haptic,
  } = disabled && !loading
    ? getDisabledVariant(VARIANTS[variant])
    : VARIANTS[variant];

  const handlePress = async () => {
    if (isRunning.current) {
      return;
    }
    const result = onPress();
    if (result?.then) {
      isRunning.current = true;
      try {
        await result;
      } finally {
        isRunning.current = false;
      }
    }
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      haptic={haptic}
      onPress={handlePress}
      style={[
        styles.button,
        compact
          ? styles.compact
          : { minHeight: Math.max(BUTTON_HEIGHT, minTapTarget) },
        isTextOnly && styles.textOnly,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator color={color} aria-hidden />}
      {!loading && icon && hasIconSpace && (
        <Icon name={icon} size={22} color={color} />
      )}
      <AppText
        variant={compact ? 'body' : 'label'}
        weight="medium"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  compact: { borderRadius: radii.full },
  textOnly: { flexDirection: 'column', paddingHorizontal: spacing.xs },
  label: { flexShrink: 1, maxWidth: '100%' },
});

export default Button;
