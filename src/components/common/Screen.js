import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../../hooks/useRefresh';
import { colors, spacing, useDisplay } from '../../theme';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: header, offline banner, content and footer, inside the safe area.
 * On a short screen the banner and the footer scroll with the content.
 * @param {object} props
 * @param {'stack'|'tab'} [props.variant] A tab has a large title and no back button.
 * @param {import('react').ReactNode} [props.header] Replaces the standard header, top inset included.
 * @param {import('react').ReactNode} [props.subheader] Stays fixed under the header.
 * @param {boolean} [props.scroll] False leaves padding, scrolling and the keyboard to the content.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {string} [props.offlineMessage] Follows "You’re offline." in the banner.
 */
const Screen = ({
  title,
  variant = 'stack',
  header,
  subheader,
  actions,
  readAloudText,
  onBack,
  scroll = true,
  onRefresh,
  footer,
  offlineMessage,
  contentStyle,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const { isShort } = useDisplay();
  const refresh = useRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = variant === 'tab';
  const bottomInset = isTab ? 0 : insets.bottom;
  const scrollsBars = scroll && isShort;
  const hasFixedFooter = Boolean(footer) && !scrollsBars;
  const contentInset = hasFixedFooter ? 0 : bottomInset;

  return (
    <View style={styles.screen}>
      {header ?? (
        <ScreenHeader
          title={title}
          isTab={isTab}
          actions={actions}
          readAloudText={readAloudText}
          onBack={onBack}
        />
      )}
      {!scrollsBars && (
        <OfflineBanner
          message={offlineMessage}
          style={header ? styles.bannerUnderCustomHeader : styles.banner}
        />
      )}
      {subheader ? <View style={styles.subheader}>{subheader}</View> : null}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          refreshControl={
            onRefresh && (
              <RefreshControl
                {...refresh}
                colors={[colors.primary]}
                tintColor={colors.primary}
              />
            )
          }
          contentContainerStyle={[
            styles.content,
            header && styles.contentUnderCustomHeader,
            { paddingBottom: contentInset + spacing.lg },
            contentStyle,
          ]}
        >
          {scrollsBars && (
            <OfflineBanner
              message={offlineMessage}
              style={styles.scrollingBanner}
            />
          )}
          {children}
          {scrollsBars && footer ? (
            <View style={styles.scrollingFooter}>{footer}</View>
          ) : null}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.body, { paddingBottom: contentInset }, contentStyle]}
        >
          {children}
        </View>
      )}
      {hasFixedFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginBottom: spacing.sm },
  bannerUnderCustomHeader: { marginTop: spacing.md },
  scrollingBanner: { marginHorizontal: -spacing.lg },
  subheader: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  contentUnderCustomHeader: { paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  scrollingFooter: {
    gap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.sm,
  },
});

export default Screen;
