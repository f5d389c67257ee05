import { useDispatch } from 'react-redux';
import {
  Button,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import PayButton from '../../components/payment/PayButton';
import PaymentSummary from '../../components/payment/PaymentSummary';
import PriceBreakdown from '../../components/payment/PriceBreakdown';
import CancelOrderButton from '../../components/pharmacy/CancelOrderButton';
import LineRow from '../../components/pharmacy/LineRow';
import OrderHeadline from '../../components/pharmacy/OrderHeadline';
import OrderTimeline from '../../components/pharmacy/OrderTimeline';
import { ORDER_STATES } from '../../content/pharmacy';
import { useFormatMoney } from '../../hooks/useConfig';
import { useOrder } from '../../hooks/useOrders';
import { usePayment } from '../../hooks/usePayment';
import { useProfile } from '../../hooks/useProfile';
import { cartFilled } from '../../store/cartSlice';
import { radii } from '../../theme';
import { formatCount, formatList } from '../../utils/text';

const TITLE = 'Your order';

const OrderView = ({ query, navigation }) => {
  const order = query.data;
  const orderId = order.id;
  const dispatch = useDispatch();
  const formatMoney = useFormatMoney();
  const { timeZone } = useProfile();
  const payment = usePayment({
    scope: `order:${orderId}`,
    price: order.subtotal,
    payable: { orderId },
    pendingPayment: order.pendingPayment,
  });

  const isUnpaid = order.state === 'unpaid';
  const isPaying = isUnpaid && Boolean(payment.pendingPayment);
  const stateLabel = isPaying
    ? 'Waiting for the payment'
    : ORDER_STATES[order.state].label;
  const refundText = formatList([
    formatMoney(order.total),
    ...(order.creditsUsed ? [formatCount(order.creditsUsed, 'credit')] : []),
  ]);

  const handleOrderAgain = () => {
    dispatch(cartFilled(order.items));
    navigation.navigate('Cart');
  };
  const orderAgainButton = (
    <Button
      variant="outline"
      icon="cart-plus"
      label="Order these again"
      onPress={handleOrderAgain}
    />
  );

  const renderFooter = () => {
    if (isUnpaid) {
      return !payment.pendingPayment && <PayButton payment={payment} />;
    }
    return order.cancelledAt ? (
      orderAgainButton
    ) : (
      <Button
        variant={order.deliveredAt ? 'primary' : 'outline'}
        icon="bell-plus-outline"
        label="Set dose reminders"
        onPress={() => navigation.navigate('Medications', { orderId })}
      />
    );
  };

  return (
    <Screen
      // A new key scrolls to the top, where a pending payment is shown.
      key={payment.pendingPayment?.id}
      title={TITLE}
      onRefresh={query.refetch}
      offlineMessage={
        isUnpaid
          ? 'You can pay when you’re back online.'
          : 'This is the last news we have of your order.'
      }
      readAloudText={`Your order of ${formatList(order.items.map(item => item.displayName))}: ${stateLabel}. ${order.cancellationReason ?? ''}`.trim()}
      footer={renderFooter()}
    >
      <QueryState query={query}>
        {() =>
          isPaying ? (
            <PayButton payment={payment} />
          ) : (
            <OrderHeadline order={order} refundText={refundText} />
          )
        }
      </QueryState>
      {order.cancellationReason ? (
        <Notice
          title="From the pharmacist"
          message={order.cancellationReason}
        />
      ) : null}
      {order.paidAt ? (
        <OrderTimeline order={order} timeZone={timeZone} />
      ) : null}
      <RowGroup>
        {order.items.map(({ drug, qty, price }) => (
          <LineRow
            key={drug.id}
            drug={drug}
            qty={qty}
            price={price}
            onPress={() =>
              navigation.navigate('DrugDetail', { drugId: drug.id })
            }
          />
        ))}
      </RowGroup>
      {isUnpaid && <PaymentSummary payment={payment} priceLabel="Medicines" />}
      {order.paidAt ? (
        <PriceBreakdown
          priceLabel="Medicines"
          price={order.subtotal}
          creditsUsed={order.creditsUsed}
          totalLabel={order.cancelledAt ? 'Refunded' : 'You paid'}
        />
      ) : null}
      {order.deliveredAt ? orderAgainButton : null}
      <CancelOrderButton order={order} refundText={refundText} />
    </Screen>
  );
};

const OrderStatusScreen = ({ navigation, route }) => {
  const query = useOrder(route.params.orderId);
  return query.data ? (
    <OrderView key={query.data.id} query={query} navigation={navigation} />
  ) : (
    <Screen title={TITLE}>
      <QueryState
        query={query}
        errorTitle="We couldn’t load your order"
        skeleton={
          <>
            <Skeleton height={150} radius={radii.card} />
            <SkeletonRows />
          </>
        }
      />
    </Screen>
  );
};

export default OrderStatusScreen;
