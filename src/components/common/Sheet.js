import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, useDisplay } from '../../theme';
import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';

/** A bottom sheet that stays above the keyboard. With `scroll={false}` it is full height, for a list. */
const Sheet = ({ visible, title, onClose, scroll = true, children }) => {
  const insets = useSafeAreaInsets();
  const { width, minTapTarget, estimateMinWidth } = useDisplay();
  const titleWidth = width - 2 * spacing.lg - spacing.sm - minTapTarget;
  const titleVariant =
    ['heading', 'body'].find(
      variant => estimateMinWidth(title ?? '', variant) <= titleWidth,
    ) ?? 'caption';
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  return (
    <AppModal
      visible={visible}
      onDismiss={onClose}
      overlayAccessibilityLabel="Close sheet"
      style={styles.overlay}
      contentContainerStyle={[styles.sheet, !scroll && styles.fullHeight]}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[
          styles.body,
          { paddingBottom: Math.max(insets.bottom, keyboardHeight) },
        ]}
      >
        <View style={styles.header}>
          <AppText
            variant={titleVariant}
            weight="bold"
            role="heading"
            color={colors.primary}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '94%',
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.background,
  },
  fullHeight: { height: '94%' },
  body: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});

export default Sheet;
