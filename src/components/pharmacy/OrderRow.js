import { ORDER_STATES } from '../../content/pharmacy';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useDisplay } from '../../theme';
import { formatCount, formatList } from '../../utils/text';
import { AppText, ListRow } from '../common';

const MAX_NAMED_ITEM_COUNT = 2;

const summarizeItems = items => {
  const names = items
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(item => item.displayName);
  const otherCount = items.length - names.length;
  return formatList(
    otherCount ? [...names, formatCount(otherCount, 'other')] : names,
  );
};

const OrderRow = ({ order, detail, total }) => {
  const openRoute = useOpenRoute();
  const { isCompact } = useDisplay();
  const { label, icon, tone } = ORDER_STATES[order.state];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={summarizeItems(order.items)}
      value={!isCompact && total}
      onPress={() => openRoute('OrderStatus', { orderId: order.id })}
    >
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {isCompact && total ? <AppText variant="label">{total}</AppText> : null}
    </ListRow>
  );
};

export default OrderRow;
