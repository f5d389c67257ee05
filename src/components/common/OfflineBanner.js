import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing, useDisplay } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const OfflineBanner = ({
  message = 'We’ll catch up when you’re back online.',
  style,
}) => {
  const isOnline = useIsOnline();
  const { isVeryNarrow, isTextOnly } = useDisplay();
  if (isOnline) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.banner, style]}>
      {!isVeryNarrow && (
        <Icon name="cloud-off-outline" color={colors.primaryDark} />
      )}
      <AppText variant="caption" color={colors.primaryDark} style={styles.text}>
        <AppText variant="caption" weight="bold" color={colors.primaryDark}>
          You’re offline.
        </AppText>
        {!isTextOnly && ` ${message}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.accentLight,
  },
  text: { flex: 1 },
});

export default OfflineBanner;
