import { StyleSheet, View } from 'react-native';
import { colors, spacing, useDisplay } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

/**
 * A row for `RowGroup` and `PagedList`. `children` go under the subtitle.
 * @param {object} props
 * @param {import('react').ReactNode} [props.leading] Replaces the icon badge.
 * @param {import('react').ReactNode} [props.value] Text or an element on the right; moves under the title when narrow.
 * @param {import('react').ReactNode} [props.trailing] A small mark that stays on the right and replaces the chevron.
 * @param {import('react').ReactNode} [props.action] A separate control, outside the row's own tap target.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  action,
  onPress,
  showChevron = Boolean(onPress) && !trailing && !action,
  children,
  style,
  ...props
}) => {
  const { isNarrow, isVeryNarrow, isTextOnly } = useDisplay();
  const Container = onPress ? Touchable : View;
  const valueElement =
    typeof value === 'string' ? (
      <AppText variant="label">{value}</AppText>
    ) : (
      value
    );

  const row = (
    <Container
      onPress={onPress}
      style={[styles.row, action && !isTextOnly && styles.besideAction, style]}
      {...props}
    >
      {!isVeryNarrow &&
        (leading ?? (icon && <IconBadge icon={icon} tone={tone} />))}
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {children}
        {isNarrow && valueElement ? (
          <View style={styles.stackedValue}>{valueElement}</View>
        ) : null}
        {isTextOnly && trailing}
      </View>
      {!isNarrow && valueElement ? (
        <View style={styles.value}>{valueElement}</View>
      ) : null}
      {!isTextOnly && trailing}
      {showChevron && !isTextOnly && (
        <Icon name="chevron-right" color={colors.outline} />
      )}
    </Container>
  );

  return action ? (
    <View style={isTextOnly ? styles.actionColumn : styles.actionRow}>
      {row}
      {action}
    </View>
  ) : (
    row
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', alignItems: 'flex-end' },
  stackedValue: { alignItems: 'flex-start', paddingTop: spacing.xs },
  actionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actionColumn: { paddingBottom: spacing.md },
  besideAction: { flex: 1 },
});

export default ListRow;
