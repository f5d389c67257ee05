import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { CountBadge, Touchable } from '../common';
import FocusedStatusBar from '../common/FocusedStatusBar';

// The screen must be this many times as wide as the font size for the three labels to fit.
const SCREEN_WIDTH_IN_EM = 15.5;

/** Replaces the title and the segmented control on a short screen, with one line of capped tabs. */
const CompactSectionBar = ({ options, value, onChange }) => {
  const insets = useSafeAreaInsets();
  const { typography, fontScale, width } = useDisplay();
  const fontSize = Math.min(
    typography.body.fontSize * fontScale,
    width / SCREEN_WIDTH_IN_EM,
  );

  const renderTab = ({ value: tabValue, label, badgeCount }) => {
    const isSelected = tabValue === value;
    return (
      <Touchable
        key={tabValue}
        role="tab"
        aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
        aria-selected={isSelected}
        haptic="light"
        onPress={() => onChange(tabValue)}
        style={styles.tab}
      >
        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[
              styles.label,
              isSelected && styles.selectedLabel,
              { fontSize },
            ]}
          >
            {label}
          </Text>
          <CountBadge count={badgeCount} />
        </View>
      </Touchable>
    );
  };

  return (
    <View
      testID="section-bar"
      role="tablist"
      aria-label="Care"
      style={[styles.bar, { paddingTop: insets.top }]}
    >
      <FocusedStatusBar barStyle="dark-content" />
      {options.map(renderTab)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1.5,
    borderBottomColor: colors.accentLight,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { color: colors.textSecondary, fontWeight: '500' },
  selectedLabel: { color: colors.onPrimary },
});

export default CompactSectionBar;
