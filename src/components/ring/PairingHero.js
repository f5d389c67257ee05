import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, IconBadge, RingIllustration } from '../common';

/** The picture, title and sentence of a pairing step. An `icon` replaces the ring. */
const PairingHero = ({ icon, tone = 'primary', title, message, children }) => {
  const { isLarge, isShort, isVeryNarrow, isSmallPhone } = useDisplay();
  const size = isShort || isLarge || isSmallPhone ? 128 : 216;
  useAnnouncement(title);

  return (
    <View style={styles.hero}>
      {!isVeryNarrow && (
        <RingIllustration
          size={size}
          haloColor={tone === 'accent' ? colors.accent : undefined}
        >
          {icon && (
            <IconBadge
              icon={icon}
              tone={tone}
              size={size * (isLarge ? 0.49 : 0.59)}
              round
              solid
            />
          )}
        </RingIllustration>
      )}
      <AppText
        variant="heading"
        role="heading"
        color={colors.primary}
        align="center"
        style={!isVeryNarrow && styles.title}
      >
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {children && <View style={styles.progress}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.sm },
  title: { marginTop: spacing.lg },
  progress: { alignSelf: 'center', width: '60%', marginTop: spacing.md },
});

export default PairingHero;
