import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// A full pill on one line. A larger radius would cut into a label that wraps.
const CORNER_RADIUS = 32;

/** A pill. It is a radio button when `selected` is a boolean, unless `role` says "checkbox", and otherwise a button. */
const Chip = ({
  label,
  icon,
  selected,
  disabled = false,
  ...touchableProps
}) => {
  const color = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      haptic="light"
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          selected && styles.selected,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText weight="medium" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.accentLight,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});

export default Chip;
