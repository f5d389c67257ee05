import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from './AppText';

const SectionTitle = ({ children, action, style }) => (
  <View style={[styles.row, style]}>
    <AppText
      variant="heading"
      color={colors.primary}
      role="heading"
      style={styles.title}
    >
      {children}
    </AppText>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
  title: { flexShrink: 1 },
});

export default SectionTitle;
