import { formatLineTitle, getDrugBadge } from '../../content/pharmacy';
import { useFormatMoney } from '../../hooks/useConfig';
import { useDisplay } from '../../theme';
import { ListRow } from '../common';

/** A cart or order line with its total. `price` is that of one pack, or null when there is none. */
const LineRow = ({ drug, qty, price = drug.price, ...rowProps }) => {
  const formatMoney = useFormatMoney();
  const { isCompact } = useDisplay();
  return (
    <ListRow
      {...(!isCompact && getDrugBadge(drug))}
      title={formatLineTitle(drug.displayName, qty)}
      subtitle={drug.packLabel}
      value={price === null ? undefined : formatMoney(price * qty)}
      showChevron={false}
      {...rowProps}
    />
  );
};

export default LineRow;
