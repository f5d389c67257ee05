import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays out chips: wrapped, or with `scroll` in one line that runs to the screen's edges. */
const ChipGroup = ({ scroll = false, children }) =>
  scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={styles.wrapped}>{children}</View>
  );

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ChipGroup;
