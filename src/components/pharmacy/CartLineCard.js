import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { drugRemoved, savedForLaterChanged } from '../../store/cartSlice';
import { spacing, useDisplay } from '../../theme';
import { Button, Card } from '../common';
import DrugStatusPill from './DrugStatusPill';
import LineRow from './LineRow';
import QuantityStepper from './QuantityStepper';

const CartLineCard = ({ line, isPrescribed }) => {
  const { drug, qty, isSavedForLater } = line;
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const { isCompact } = useDisplay();

  return (
    <Card style={styles.card}>
      <LineRow
        drug={drug}
        qty={qty}
        {...(!isSavedForLater && { title: drug.displayName })}
        onPress={() => openRoute('DrugDetail', { drugId: drug.id })}
      >
        <DrugStatusPill
          drug={drug}
          isPrescribed={isPrescribed}
          style={styles.pill}
        />
      </LineRow>
      <View style={isCompact ? styles.stackedActions : styles.actions}>
        {isSavedForLater ? (
          <Button
            compact
            variant="outline"
            label="Move to cart"
            aria-label={`Move ${drug.displayName} to cart`}
            onPress={() =>
              dispatch(
                savedForLaterChanged({
                  drugId: drug.id,
                  isSavedForLater: false,
                }),
              )
            }
          />
        ) : (
          <QuantityStepper drug={drug} qty={qty} />
        )}
        {(isSavedForLater || qty > 1) && (
          <Button
            compact
            variant="text"
            label="Remove"
            aria-label={`Remove ${drug.displayName}`}
            onPress={() => dispatch(drugRemoved(drug.id))}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  pill: { marginTop: spacing.xs },
  stackedActions: { gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default CartLineCard;
