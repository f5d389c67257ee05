import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconBadge from './IconBadge';

/** A card with an icon or `illustration`, the cause in one sentence and one action. */
const EmptyState = ({
  icon,
  tone,
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  actionLoading,
  children,
}) => (
  <Card style={styles.card}>
    <View style={styles.picture}>
      {illustration ?? <IconBadge icon={icon} tone={tone} size={80} round />}
    </View>
    <AppText
      variant="heading"
      color={colors.primary}
      align="center"
      role="heading"
    >
      {title}
    </AppText>
    {message ? (
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    ) : null}
    {actionLabel ? (
      <Button
        label={actionLabel}
        icon={actionIcon}
        loading={actionLoading}
        onPress={onAction}
        style={styles.action}
      />
    ) : null}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  picture: { alignItems: 'center', paddingBottom: spacing.sm },
  action: { marginTop: spacing.sm },
});

export default EmptyState;
