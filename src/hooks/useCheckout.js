import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createOrder } from '../api/orders';
import {
  orderCreated,
  orderSettled,
  selectPendingOrderId,
} from '../store/cartSlice';
import { attemptEnded } from '../store/paymentAttemptsSlice';
import { useOrder } from './useOrders';
import { usePayment } from './usePayment';
import { useServices } from './useServices';

const PAYMENT_SCOPE = 'checkout';

/**
 * Orders and pays for `cart`, a `usePricedCart` result. Returns the `usePayment` result.
 * `onPlaced(orderId)` runs once the cart's order is paid or has a pending payment, however the
 * app learns of it, so that one cart is never paid for twice.
 */
export const useCheckoutPayment = ({ cart, address, onPlaced }) => {
  const { http } = useServices();
  const dispatch = useDispatch();
  const [orderId, setOrderId] = useState(useSelector(selectPendingOrderId));
  const [isPaid, setIsPaid] = useState(false);
  const orderQuery = useOrder(orderId);

  const request = {
    items: cart.lines.map(({ drug, qty }) => ({ drugId: drug.id, qty })),
    addressId: address?.id,
    expectedSubtotal: cart.subtotal,
  };
  const payment = usePayment({
    scope: PAYMENT_SCOPE,
    price: cart.subtotal,
    request,
    createPayable: async idempotencyKey => {
      const order = await createOrder(http, request, idempotencyKey);
      dispatch(orderCreated(order.id));
      setOrderId(order.id);
      return { orderId: order.id };
    },
    onPaid: () => setIsPaid(true),
  });

  const order =
    orderQuery.isFetching || payment.isSubmitting ? undefined : orderQuery.data;
  const isPlaced = Boolean(
    orderId && (isPaid || order?.paidAt || order?.pendingPayment),
  );
  const handlePlaced = useEffectEvent(() => onPlaced(orderId));
  useEffect(() => {
    if (isPlaced) {
      handlePlaced();
    }
  }, [isPlaced]);

  return {
    ...payment,
    // The refreshed preview shows each block beside its remedy.
    error: payment.error?.code === 'checkout_blocked' ? null : payment.error,
    pay: async () => (await payment.pay()) || cart.previewQuery.refetch(),
  };
};

/** Takes paid items out of the cart, also when the payment's answer was lost or the app was closed. */
export const useSettlePendingOrder = () => {
  const dispatch = useDispatch();
  const order = useOrder(useSelector(selectPendingOrderId)).data;
  useEffect(() => {
    if (order && order.state !== 'unpaid') {
      dispatch(orderSettled(order));
      dispatch(attemptEnded(PAYMENT_SCOPE));
    }
  }, [dispatch, order]);
};
