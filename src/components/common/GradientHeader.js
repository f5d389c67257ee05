import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import FocusedStatusBar from './FocusedStatusBar';
import GradientBackground from './GradientBackground';

/** The green header that runs under the status bar; pass it as the `header` of a `Screen`. */
const GradientHeader = ({ children, style }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.header, { paddingTop: insets.top + spacing.md }, style]}
    >
      <FocusedStatusBar barStyle="light-content" />
      <GradientBackground />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
    backgroundColor: colors.primary,
  },
});

export default GradientHeader;
