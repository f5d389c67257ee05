import { StyleSheet, View } from 'react-native';
import { spacing, useDisplay } from '../../theme';
import { ListRow, StatusPill } from '../common';
import { hasLongWord } from './MedicineNameRow';

/** A `ListRow` whose buttons (`children`) are on its right, or under it when space is short or it has a `warning`. */
const ActionRow = ({ warning, children, ...rowProps }) => {
  const { isCompact } = useDisplay();
  return isCompact || warning || hasLongWord(rowProps.title) ? (
    <View>
      <ListRow {...rowProps}>
        {warning && (
          <StatusPill
            tone="danger"
            icon="alert"
            label={warning}
            style={styles.warning}
          />
        )}
      </ListRow>
      <View style={styles.below}>{children}</View>
    </View>
  ) : (
    <ListRow
      {...rowProps}
      action={<View style={styles.beside}>{children}</View>}
    />
  );
};

const styles = StyleSheet.create({
  warning: { marginTop: spacing.xs },
  beside: { flexDirection: 'row' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
});

/** The style of a button in an `ActionRow`. */
export const actionStyles = StyleSheet.create({ button: { flexGrow: 1 } });

export default ActionRow;
