import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Notice,
  QueryState,
  Screen,
  SectionTitle,
} from '../../components/common';
import CartLineCard from '../../components/pharmacy/CartLineCard';
import CheckoutWarnings from '../../components/pharmacy/CheckoutWarnings';
import EmptyCart from '../../components/pharmacy/EmptyCart';
import { useAddresses } from '../../hooks/useAddresses';
import { useFillFromPrescription, usePricedCart } from '../../hooks/useCart';
import { useFormatMoney } from '../../hooks/useConfig';
import { useFindPrescribedItem } from '../../hooks/useOrders';
import { selectCartLines, selectSavedLines } from '../../store/cartSlice';
import { spacing } from '../../theme';

const CartScreen = ({ navigation, route }) => {
  const formatMoney = useFormatMoney();
  const findPrescribedItem = useFindPrescribedItem();
  const { pendingQuery, isUnusable } = useFillFromPrescription(
    route.params?.prescriptionId,
  );
  const { lines, subtotal } = usePricedCart(useSelector(selectCartLines));
  const savedLines = useSelector(selectSavedLines);
  // Loaded here so that Checkout opens complete, even if the connection drops in between.
  useAddresses();

  const renderLine = line => (
    <CartLineCard
      key={line.drug.id}
      line={line}
      isPrescribed={Boolean(findPrescribedItem(line.drug.id))}
    />
  );

  return (
    <Screen
      title="Your cart"
      offlineMessage="Your cart is saved."
      footer={
        lines.length > 0 && (
          <>
            <View accessible style={styles.subtotal}>
              <AppText variant="label">Medicines</AppText>
              <AppText variant="heading">{formatMoney(subtotal)}</AppText>
            </View>
            <Button
              label="Go to checkout"
              disabled={pendingQuery?.isFetching}
              onPress={() => navigation.navigate('Checkout')}
            />
          </>
        )
      }
    >
      {pendingQuery && (
        <QueryState
          query={pendingQuery}
          errorTitle="We couldn’t load your prescription"
        />
      )}
      {isUnusable && (
        <Notice
          title="Nothing left on that prescription"
          message="It has expired, was withdrawn, or has already been ordered in full."
        >
          <Button
            compact
            variant="outline"
            label="See my orders"
            onPress={() => navigation.navigate('Orders')}
          />
        </Notice>
      )}
      <CheckoutWarnings lines={lines} />
      {lines.map(renderLine)}
      {lines.length === 0 && !pendingQuery && <EmptyCart />}
      {savedLines.length > 0 && <SectionTitle>Saved for later</SectionTitle>}
      {savedLines.map(renderLine)}
    </Screen>
  );
};

const styles = StyleSheet.create({
  subtotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default CartScreen;
