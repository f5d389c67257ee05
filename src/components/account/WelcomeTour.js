import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PATIENT_TOUR, VIEWER_TOUR } from '../../content/welcomeTour';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useProfile } from '../../hooks/useProfile';
import { colors, radii, spacing, tones, useDisplay } from '../../theme';
import {
  AppText,
  Button,
  IconBadge,
  RingIllustration,
  Screen,
} from '../common';
import NotificationPrompt from './NotificationPrompt';

const WelcomeTour = ({ onFinish }) => {
  const { isViewerOnly } = useProfile();
  const { isShort, isLarge, isCompact, isVeryNarrow } = useDisplay();
  const { permission } = useNotificationPermission();
  const [pageIndex, setPageIndex] = useState(0);
  const pages = isViewerOnly ? VIEWER_TOUR : PATIENT_TOUR;
  const {
    icon,
    tone = 'primary',
    title,
    message,
    asksForNotifications,
  } = pages[pageIndex];
  const isLastPage = pageIndex === pages.length - 1;
  const pictureSize = isShort || isLarge ? 140 : 200;
  const showsPrompt = asksForNotifications && permission !== 'granted';
  const showsPicture = !isVeryNarrow && !(isCompact && showsPrompt);
  useAnnouncement(title);

  return (
    <Screen
      key={pageIndex}
      readAloudText={`${title}. ${message}`}
      onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
      actions={
        !isLastPage && (
          <Button compact variant="text" label="Skip" onPress={onFinish} />
        )
      }
      footer={
        <Button
          label={isLastPage ? 'Get started' : 'Next'}
          onPress={isLastPage ? onFinish : () => setPageIndex(pageIndex + 1)}
        />
      }
    >
      <View style={styles.page}>
        {showsPicture && (
          <RingIllustration size={pictureSize} haloColor={tones[tone].color}>
            {icon && (
              <IconBadge
                icon={icon}
                tone={tone}
                size={pictureSize / 2}
                round
                solid
              />
            )}
          </RingIllustration>
        )}
        <AppText
          variant="headline"
          role="heading"
          align="center"
          color={colors.primary}
        >
          {title}
        </AppText>
        <AppText align="center" color={colors.textSecondary}>
          {message}
        </AppText>
        {showsPrompt && <NotificationPrompt />}
        <View
          accessible
          role="img"
          aria-label={`Page ${pageIndex + 1} of ${pages.length}`}
          style={styles.dots}
        >
          {pages.map((page, index) => (
            <View
              key={page.title}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  currentDot: { width: 22, backgroundColor: colors.primary },
});

export default WelcomeTour;
