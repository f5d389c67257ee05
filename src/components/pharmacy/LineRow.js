import { formatLineTitle, getDrugBadge } from '../../content/pharmacy';
import { useFormatMoney } from '../../hooks/useConfig';
import { ListRow } from '../common';

/** A cart or order line with its total. `price` is that of one pack, or null when there is none. */
const LineRow = ({ drug, qty, price = drug.price, ...rowProps }) => {
  const formatMoney = useFormatMoney();
  return (
    <ListRow
      {...getDrugBadge(drug)}
      title={formatLineTitle(drug.displayName, qty)}
      subtitle={drug.packLabel}
      value={price === null ? undefined : formatMoney(price * qty)}
      showChevron={false}
      {...rowProps}
    />
  );
};

export default LineRow;
