import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { AppText, IconButton } from '../common';

/** Something that will be sent with the next message. `leading` is its picture or icon, and `shortLabel` is one word. */
const ComposerAttachment = ({
  leading,
  label,
  shortLabel,
  removeLabel,
  onRemove,
}) => {
  const { isVeryNarrow, isTextOnly } = useDisplay();
  return (
    <View style={[styles.attachment, isVeryNarrow && styles.textOnly]}>
      {!isVeryNarrow && leading}
      <AppText weight="medium" numberOfLines={2} style={styles.label}>
        {isTextOnly ? shortLabel : label}
      </AppText>
      <IconButton
        icon="close"
        label={removeLabel}
        variant="plain"
        onPress={onRemove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  textOnly: { gap: 0, paddingLeft: spacing.lg },
  label: { flex: 1 },
});

export default ComposerAttachment;
