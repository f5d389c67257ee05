import { StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing, textVariants, useDisplay } from '../../theme';

/** A red count for the corner of a control. The control's label must state the count. */
const CountBadge = ({ count, style }) => {
  const { isLarge } = useDisplay();
  if (!count) {
    return null;
  }
  return (
    <View
      style={[styles.badge, isLarge && styles.largeBadge, style]}
      aria-hidden
    >
      <Text
        allowFontScaling={false}
        style={[isLarge ? textVariants.label : textVariants.axis, styles.count]}
      >
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
  largeBadge: { minWidth: 26, minHeight: 26 },
  count: { color: colors.onPrimary, fontWeight: '700' },
});

export default CountBadge;
