import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { drugRemoved, MAX_LINE_QTY, qtyChanged } from '../../store/cartSlice';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, IconButton } from '../common';

/** Changes the packs of `drug` in the cart. At one pack, the minus button removes the line. */
const QuantityStepper = ({ drug, qty }) => {
  const dispatch = useDispatch();
  const changeQty = nextQty =>
    dispatch(qtyChanged({ drugId: drug.id, qty: nextQty }));
  const { isTextOnly } = useDisplay();
  return (
    <View style={styles.stepper}>
      {qty > 1 ? (
        <IconButton
          icon="minus"
          variant="tint"
          label={`Fewer ${drug.displayName}`}
          onPress={() => changeQty(qty - 1)}
        />
      ) : (
        <IconButton
          icon="trash-can-outline"
          variant="tint"
          label={`Remove ${drug.displayName}`}
          onPress={() => dispatch(drugRemoved(drug.id))}
        />
      )}
      <AppText
        variant="label"
        align="center"
        aria-live="polite"
        style={[styles.count, !isTextOnly && styles.countWithUnit]}
      >
        {isTextOnly ? qty : formatCount(qty, 'pack')}
      </AppText>
      <IconButton
        icon="plus"
        variant="tint"
        label={`More ${drug.displayName}`}
        disabled={qty >= MAX_LINE_QTY}
        onPress={() => changeQty(qty + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.surface,
  },
  count: { flexGrow: 1, flexShrink: 1 },
  countWithUnit: { minWidth: 64 },
});

export default QuantityStepper;
