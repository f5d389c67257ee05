import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';
import Notice from './Notice';

/** Asks before an action. `message` names the consequence; `error` is the failure of the last attempt. */
const ConfirmDialog = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  extraAction,
  children,
}) => {
  const { isVeryNarrow } = useDisplay();
  return (
    <AppModal
      visible={visible}
      dismissable={!loading}
      onDismiss={onCancel}
      overlayAccessibilityLabel="Close dialog"
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        contentContainerStyle={[
          styles.content,
          isVeryNarrow && styles.narrowContent,
        ]}
      >
        <AppText
          variant="heading"
          role="heading"
          color={destructive ? colors.danger : colors.primary}
        >
          {title}
        </AppText>
        {message ? (
          <AppText color={colors.textSecondary}>{message}</AppText>
        ) : null}
        {children}
        {error ? (
          <Notice tone="danger" role="alert" message={getErrorMessage(error)} />
        ) : null}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          {extraAction}
          <Button
            label={cancelLabel}
            variant="outline"
            disabled={loading}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '92%',
    marginHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  narrowContent: { paddingHorizontal: spacing.lg },
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
});

export default ConfirmDialog;
