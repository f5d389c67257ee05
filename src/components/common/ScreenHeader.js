import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, useDisplay } from '../../theme';
import { preventLineBreaks } from '../../utils/text';
import AppText from './AppText';
import FocusedStatusBar from './FocusedStatusBar';
import IconButton from './IconButton';
import ReadAloudButton from './ReadAloudButton';

/** Chooses the title's row and text variant, so that no word of it breaks across lines. */
const useTitleLayout = ({ title = '', isTab, buttonCount }) => {
  const { width, minTapTarget, isVeryNarrow, estimateMinWidth } = useDisplay();
  const fullWidth = width - 2 * spacing.lg;
  const widthBesideButtons =
    fullWidth - buttonCount * (minTapTarget + spacing.sm);
  const findVariant = (variants, availableWidth) =>
    variants.find(
      variant => estimateMinWidth(title, variant) <= availableWidth,
    );

  const isCrowded =
    isVeryNarrow &&
    buttonCount > 1 &&
    title.includes(' ') &&
    estimateMinWidth(preventLineBreaks(title), 'heading') > widthBesideButtons;
  const variantBesideButtons = findVariant(
    isTab && !isVeryNarrow ? ['title', 'heading'] : ['heading', 'body'],
    widthBesideButtons,
  );
  return variantBesideButtons && !isCrowded
    ? { isTitleBelow: false, titleVariant: variantBesideButtons }
    : {
        isTitleBelow: true,
        titleVariant: findVariant(['heading', 'body'], fullWidth) ?? 'caption',
      };
};

const ScreenHeader = ({ title, isTab, actions, readAloudText, onBack }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { minTapTarget } = useDisplay();
  const hasBack = Boolean(onBack) || (!isTab && navigation.canGoBack());
  const { isTitleBelow, titleVariant } = useTitleLayout({
    title,
    isTab,
    buttonCount: [hasBack, actions, readAloudText].filter(Boolean).length,
  });

  const heading = title ? (
    <AppText
      variant={titleVariant}
      weight="bold"
      color={colors.primary}
      role="heading"
    >
      {title}
    </AppText>
  ) : null;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <FocusedStatusBar barStyle="dark-content" />
      <View style={[styles.bar, { minHeight: minTapTarget }]}>
        {hasBack && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={onBack ?? navigation.goBack}
            style={styles.back}
          />
        )}
        <View style={styles.title}>{!isTitleBelow && heading}</View>
        {readAloudText ? <ReadAloudButton text={readAloudText} /> : null}
        {actions}
      </View>
      {isTitleBelow && heading}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  back: { marginRight: spacing.xs },
  title: { flex: 1 },
});

export default ScreenHeader;
