import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

/**
 * Segments wrap onto further lines when their labels do not fit.
 * @param {object} props
 * @param {{value: string, label: string, accessibilityLabel?: string, badgeCount?: number}[]} props.options
 */
const SegmentedControl = ({ options, value, onChange, label }) => (
  <View role="tablist" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      const name = option.accessibilityLabel ?? option.label;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-label={
            option.badgeCount ? `${name}, ${option.badgeCount} new` : name
          }
          aria-selected={isSelected}
          haptic="light"
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              weight="medium"
              align="center"
              color={isSelected ? colors.onPrimary : colors.textSecondary}
            >
              {option.label}
            </AppText>
            <CountBadge count={option.badgeCount} />
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.accentLight,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 12,
  },
  selected: { backgroundColor: colors.primary },
});

export default SegmentedControl;
