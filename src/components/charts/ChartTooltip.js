import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, useDisplay } from '../../theme';
import AppText from '../common/AppText';

/**
 * The strip above a chart: the selected value, clear of the finger, or else a hint.
 * `position` is the selection's distance from the left edge, from 0 to 1.
 */
const ChartTooltip = ({ label, position }) => {
  // With large text both take two lines, so that the chart does not move under the finger.
  const { isNarrow } = useDisplay();
  if (!label) {
    return (
      <AppText variant="caption" align="center" style={styles.hint}>
        {`Touch the chart${isNarrow ? '\n' : ' '}for details`}
      </AppText>
    );
  }
  return (
    <View style={styles.strip}>
      <View style={{ flexGrow: position }} />
      <View style={styles.bubble}>
        <AppText
          variant="caption"
          weight="medium"
          align="center"
          color={colors.onPrimary}
        >
          {isNarrow ? label.replace(' · ', '\n') : label}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.primaryDark,
  },
  hint: { paddingVertical: 6 },
});

export default ChartTooltip;
