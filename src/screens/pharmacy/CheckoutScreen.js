import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SkeletonRows,
} from '../../components/common';
import PayButton from '../../components/payment/PayButton';
import PaymentSummary from '../../components/payment/PaymentSummary';
import AddressPicker from '../../components/pharmacy/AddressPicker';
import BlockCard from '../../components/pharmacy/BlockCard';
import CheckoutWarnings from '../../components/pharmacy/CheckoutWarnings';
import EmptyCart from '../../components/pharmacy/EmptyCart';
import ExcludedLinesNotice from '../../components/pharmacy/ExcludedLinesNotice';
import LineRow from '../../components/pharmacy/LineRow';
import { formatValidity } from '../../content/pharmacy';
import { useAddresses } from '../../hooks/useAddresses';
import { usePricedCart } from '../../hooks/useCart';
import { useCheckoutPayment } from '../../hooks/useCheckout';
import { useProfile } from '../../hooks/useProfile';
import { selectCartLines } from '../../store/cartSlice';
import { colors } from '../../theme';
import { getErrorMessage } from '../../utils/errors';

const PreviewError = ({ query }) => (
  <Notice
    tone="danger"
    role="alert"
    title="We couldn’t check your order"
    message={getErrorMessage(query.error)}
  >
    <Button
      compact
      variant="outline"
      label="Try again"
      loading={query.isFetching}
      onPress={query.refetch}
    />
  </Notice>
);

/** Returns the action that enables Pay, or null when the patient has none to take. */
const getMissingStep = ({ cart, blockedLines, addressQuery }) => {
  if (blockedLines.length > 0) {
    return 'To pay, first sort out the medicines at the top.';
  }
  if (cart.previewQuery.isLoadingError || addressQuery.isLoadingError) {
    return 'To pay, first tap “Try again” above.';
  }
  if (addressQuery.data?.length === 0) {
    return 'Add a delivery address to pay.';
  }
  return null;
};

/** Orders the cart, except for the lines in `params.excludedDrugIds`. */
const CheckoutScreen = ({ navigation, route }) => {
  const { addressId, excludedDrugIds = [] } = route.params ?? {};
  const { allergies, timeZone } = useProfile();
  const cartLines = useSelector(selectCartLines);
  const isExcluded = ({ drug }) => excludedDrugIds.includes(drug.id);
  const cart = usePricedCart(cartLines.filter(line => !isExcluded(line)));
  const addressQuery = useAddresses();
  const address =
    addressQuery.data?.find(({ id }) => id === addressId) ??
    addressQuery.data?.[0];

  const payment = useCheckoutPayment({
    cart,
    address,
    onPlaced: orderId => {
      navigation.popToTop();
      navigation.navigate('OrderStatus', { orderId });
    },
  });

  const excludedLinesNotice = cartLines.some(isExcluded) && (
    <ExcludedLinesNotice
      lines={cartLines.filter(isExcluded)}
      disabled={payment.isSubmitting}
      onInclude={() => navigation.setParams({ excludedDrugIds: [] })}
    />
  );

  if (cart.lines.length === 0) {
    return (
      <Screen title="Checkout">{excludedLinesNotice || <EmptyCart />}</Screen>
    );
  }

  const blockedLines = cart.lines.filter(line => line.block);
  const missingStep = getMissingStep({ cart, blockedLines, addressQuery });

  return (
    <Screen
      title="Checkout"
      offlineMessage="Your cart is saved. You can pay when you’re back online."
      footer={
        <>
          <PayButton
            payment={payment}
            isCheckingPrice={!cart.isChecked && cart.previewQuery.isFetching}
            disabled={!address || !cart.isChecked || blockedLines.length > 0}
          />
          {missingStep ? (
            <AppText variant="caption" align="center">
              {missingStep}
            </AppText>
          ) : null}
        </>
      }
    >
      {cart.previewQuery.isError && <PreviewError query={cart.previewQuery} />}
      {blockedLines.map(line => (
        <BlockCard
          key={line.drug.id}
          line={line}
          canSaveForLater={cart.lines.length > 1}
        />
      ))}
      <CheckoutWarnings
        lines={cart.lines}
        allergyMatches={cart.allergyMatches}
        sharedIngredients={cart.sharedIngredients}
      />
      {addressQuery.data ? (
        <AddressPicker
          addresses={addressQuery.data}
          address={address}
          disabled={payment.isSubmitting}
          onSelect={id => navigation.setParams({ addressId: id })}
        />
      ) : (
        <QueryState
          query={addressQuery}
          skeleton={<SkeletonRows count={1} />}
          errorTitle="We couldn’t load your addresses"
        />
      )}
      <RowGroup>
        {cart.lines.map(({ drug, qty, isPrescribed }) => (
          <LineRow key={drug.id} drug={drug} qty={qty}>
            {isPrescribed && (
              <AppText variant="caption" color={colors.primary}>
                Prescription valid until{' '}
                {formatValidity(cart.prescription.expiresAt, timeZone)}
              </AppText>
            )}
          </LineRow>
        ))}
      </RowGroup>
      {excludedLinesNotice}
      <PaymentSummary payment={payment} priceLabel="Medicines" />
      {allergies.length > 0 && (
        <AppText variant="caption" align="center">
          Our allergy check only compares names, and can miss one. Always read
          the label.
        </AppText>
      )}
    </Screen>
  );
};

export default CheckoutScreen;
