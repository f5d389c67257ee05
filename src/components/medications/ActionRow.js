import { StyleSheet, View } from 'react-native';
import { spacing, useDisplay } from '../../theme';
import { ListRow } from '../common';

/** A `ListRow` whose buttons (`children`) are on its right, or under it when narrow. */
const ActionRow = ({ children, ...rowProps }) => {
  const { isNarrow } = useDisplay();
  return isNarrow ? (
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
