import { StyleSheet, View } from 'react-native';
import { spacing, useDisplay } from '../../theme';
import { ListRow } from '../common';

// A name such as "Hydrochlorothiazide" would break in the middle beside the buttons.
const LONG_WORD_PATTERN = /\S{13}/;

/** A `ListRow` whose buttons (`children`) are on its right, or under it when space is short. */
const ActionRow = ({ children, ...rowProps }) => {
  const { isCompact } = useDisplay();
  return isCompact || LONG_WORD_PATTERN.test(rowProps.title) ? (
    <View>
      <ListRow {...rowProps} />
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
