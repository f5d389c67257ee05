import { formatList } from '../../utils/text';
import { Button, Notice } from '../common';

/** Names the cart `lines` that a renewal leaves out of its order. */
const ExcludedLinesNotice = ({ lines, disabled, onInclude }) => (
  <Notice
    tone="primary"
    icon="cart-outline"
    title="Not in this order"
    message={`${formatList(lines.map(({ drug }) => drug.displayName))} will stay in your cart.`}
  >
    <Button
      compact
      variant="outline"
      label="Add to this order"
      disabled={disabled}
      onPress={onInclude}
    />
  </Notice>
);

export default ExcludedLinesNotice;
