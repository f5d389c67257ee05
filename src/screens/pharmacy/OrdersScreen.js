import { EmptyState, PagedList, Screen } from '../../components/common';
import OrderRow from '../../components/pharmacy/OrderRow';
import { useFormatMoney } from '../../hooks/useConfig';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useOrders } from '../../hooks/useOrders';
import { useProfile } from '../../hooks/useProfile';
import { formatAge } from '../../utils/dates';

const OrdersScreen = () => {
  const openRoute = useOpenRoute();
  const formatMoney = useFormatMoney();
  const { timeZone } = useProfile();
  return (
    <Screen title="Orders" scroll={false}>
      <PagedList
        query={useOrders()}
        errorTitle="We couldn’t load your orders"
        renderItem={({ item: order }) => (
          <OrderRow
            order={order}
            detail={`Ordered ${formatAge(order.createdAt, timeZone)}`}
            total={formatMoney(order.total)}
          />
        )}
        empty={
          <EmptyState
            icon="truck-fast-outline"
            title="No orders yet"
            message="When you order medicines, you can follow them to your door here."
            actionLabel="Go to the pharmacy"
            onAction={() => openRoute('Pharmacy')}
          />
        }
      />
    </Screen>
  );
};

export default OrdersScreen;
