import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';

/**
 * The strip above a chart: the selected value, clear of the finger, or else `hint`.
 * `position` is the selection's distance from the left edge, from 0 to 1.
 */
const ChartTooltip = ({ label, position, hint }) =>
  label ? (
    <View style={styles.strip}>
      <View style={{ flexGrow: position }} />
      <View style={styles.bubble}>
        <AppText
          variant="caption"
          weight="medium"
          align="center"
          color={colors.onPrimary}
        >
          {label}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  ) : (
    <AppText variant="caption" align="center" style={styles.hint}>
      {hint}
    </AppText>
  );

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
