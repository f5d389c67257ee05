import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getDrugBadge, hasListedPrice } from '../../content/pharmacy';
import { useFormatMoney } from '../../hooks/useConfig';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { drugAdded, selectCartQty } from '../../store/cartSlice';
import { spacing, useDisplay } from '../../theme';
import { AppText, Button, IconButton, ListRow, showToast } from '../common';
import DrugStatusPill from './DrugStatusPill';

/** A catalogue row that opens the drug, with a button that adds one pack to the cart. */
const DrugRow = ({ drug, isPrescribed }) => {
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const formatMoney = useFormatMoney();
  const { isCompact, isNarrow } = useDisplay();
  const cartQty = useSelector(state => selectCartQty(state, drug.id));

  const canAdd = drug.availability === 'in_stock';
  const namesIngredients = drug.name
    .toLowerCase()
    .startsWith(drug.genericName.toLowerCase().split(' ')[0]);
  const addLabel = `Add ${drug.displayName} to cart`;

  const handleAdd = () => {
    dispatch(drugAdded(drug));
    showToast(`${drug.displayName} is in your cart`);
  };

  return (
    <View>
      <ListRow
        {...(!isCompact && getDrugBadge(drug))}
        title={drug.displayName}
        subtitle={
          namesIngredients
            ? drug.packLabel
            : `${drug.genericName} · ${drug.packLabel}`
        }
        onPress={() => openRoute('DrugDetail', { drugId: drug.id })}
        showChevron={!canAdd && !isNarrow}
        action={
          canAdd &&
          !isNarrow && (
            <IconButton
              icon="plus"
              variant="tint"
              label={addLabel}
              badgeCount={cartQty}
              onPress={handleAdd}
            />
          )
        }
      >
        <View style={styles.facts}>
          {hasListedPrice(drug) && (
            <AppText weight="bold">{formatMoney(drug.price)}</AppText>
          )}
          <DrugStatusPill drug={drug} isPrescribed={isPrescribed} />
        </View>
      </ListRow>
      {canAdd && isNarrow && (
        <Button
          compact
          variant="outline"
          icon="plus"
          label={cartQty ? `Add more (${cartQty} in cart)` : 'Add to cart'}
          aria-label={addLabel}
          onPress={handleAdd}
          style={styles.stackedButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: 2,
  },
  stackedButton: { marginBottom: spacing.md },
});

export default memo(DrugRow);
