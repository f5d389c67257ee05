import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** The label above a field, and its hint or `error` text below. */
const FieldFrame = ({ label, hint, error, children, style }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color={colors.danger} />
          <AppText
            variant="caption"
            color={colors.danger}
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      ) : null}
      {!error && hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});

export default FieldFrame;
