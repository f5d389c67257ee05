import { useSettlePendingOrder } from '../../hooks/useCheckout';
import { useRefreshOrders } from '../../hooks/useOrders';
import { useSocketEvent } from '../../hooks/useSocketEvent';

const PharmacyEffects = () => {
  useSocketEvent('order:state', useRefreshOrders());
  useSettlePendingOrder();
  return null;
};

export default PharmacyEffects;
