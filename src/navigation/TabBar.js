import { StyleSheet, Text, View } from 'react-native';
import { CountBadge, Icon, Touchable } from '../components/common';
import { colors, radii, spacing, textVariants, useDisplay } from '../theme';

// The bar must be this many times as wide as the font size for the longest label to fit its tab.
const BAR_WIDTH_IN_EM = 24;
const MAX_LABEL_SIZE = 15;

const useNoBadge = () => 0;

const Tab = ({ tab, isSelected, onPress }) => {
  const { isLarge, typeScale, fontScale, width } = useDisplay();
  const { useTabBadge = useNoBadge } = tab.area;
  const badgeCount = useTabBadge();
  const fontSize = Math.min(
    textVariants.axis.fontSize * typeScale * fontScale,
    MAX_LABEL_SIZE,
    width / BAR_WIDTH_IN_EM,
  );

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? `${tab.name}, ${badgeCount} new` : tab.name}
      aria-selected={isSelected}
      haptic="light"
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={tab.icon}
          size={22}
          color={isSelected ? colors.primaryDark : colors.onPrimaryMuted}
        />
        <CountBadge count={badgeCount} style={isLarge && styles.largeBadge} />
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isSelected && styles.selectedLabel, { fontSize }]}
      >
        {tab.name}
      </Text>
    </Touchable>
  );
};

/** The green tab bar. It is the one place that caps text size, so that five labels always fit. */
const TabBar = ({ tabs, state, navigation, insets }) => {
  const { width, minTapTarget } = useDisplay();
  const spareWidth = Math.max(0, width - tabs.length * minTapTarget);
  const padding = {
    paddingHorizontal: Math.min(spacing.xs, spareWidth / 2),
    paddingBottom: insets.bottom,
  };

  const handlePress = route => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View testID="tab-bar" role="tablist" style={[styles.bar, padding]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          onPress={() => handlePress(route)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    width: '78%',
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: radii.full,
  },
  selectedPill: { backgroundColor: colors.accentLight },
  // At the default offset, the large-mode badge covers half of the icon.
  largeBadge: { top: -spacing.xs, right: -spacing.sm },
  label: { color: colors.onPrimaryMuted, fontWeight: '500' },
  selectedLabel: { color: colors.onPrimary, fontWeight: '700' },
});

export default TabBar;
