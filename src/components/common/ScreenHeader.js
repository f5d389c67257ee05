import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, useDisplay } from '../../theme';
import AppText from './AppText';
import FocusedStatusBar from './FocusedStatusBar';
import IconButton from './IconButton';
import ReadAloudButton from './ReadAloudButton';

// A title of this length fits between two buttons on the smallest phone, in large mode.
const SHORT_TITLE_LENGTH = 8;

const ScreenHeader = ({ title, isTab, actions, readAloudText, onBack }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { minTapTarget, isVeryNarrow, fontScale } = useDisplay();
  const hasBack = Boolean(onBack) || (!isTab && navigation.canGoBack());
  const isShortTitle =
    title?.length <= SHORT_TITLE_LENGTH &&
    fontScale <= 1 &&
    !(actions && readAloudText);
  const isTitleBelow =
    isVeryNarrow &&
    hasBack &&
    Boolean(actions || readAloudText) &&
    !isShortTitle;

  const heading = title ? (
    <AppText
      variant={isTab && !isVeryNarrow ? 'title' : 'heading'}
      color={colors.primary}
      role="heading"
      numberOfLines={3}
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
