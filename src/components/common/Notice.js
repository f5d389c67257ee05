import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, tones, useDisplay } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted note. `children` go under the message, for an action. With `role="alert"` it is announced. */
const Notice = ({
  tone = 'accent',
  icon = tone === 'danger' ? 'alert' : 'information-outline',
  title,
  message,
  children,
  style,
  ...viewProps
}) => {
  const { isVeryNarrow } = useDisplay();
  useAnnouncement(
    viewProps.role === 'alert' && [title, message].filter(Boolean).join('. '),
  );
  const { color, tint } = tones[tone];
  return (
    <View
      style={[
        styles.notice,
        isVeryNarrow && styles.stacked,
        { backgroundColor: tint },
        style,
      ]}
      {...viewProps}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={[styles.texts, !isVeryNarrow && styles.besideIcon]}>
        {title ? (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  stacked: { flexDirection: 'column', gap: spacing.xs },
  texts: { gap: spacing.xs, justifyContent: 'center' },
  actions: { gap: spacing.xs, paddingTop: spacing.xs },
  besideIcon: { flex: 1 },
});

export default Notice;
