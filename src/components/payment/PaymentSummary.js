import { formatCount } from '../../utils/text';
import { RowGroup, SwitchRow } from '../common';
import PriceBreakdown from './PriceBreakdown';

/** The credits switch and the price of a `usePayment` result. */
const PaymentSummary = ({ payment, priceLabel }) => {
  const { usableCredits, pendingPayment } = payment;
  return (
    <>
      {usableCredits !== 0 && !pendingPayment && (
        <RowGroup>
          <SwitchRow
            icon="star-four-points"
            tone="accent"
            title={`Use ${usableCredits ? formatCount(usableCredits, 'credit') : 'credits'}`}
            subtitle="Credits cover up to half"
            checked={payment.applyCredits}
            disabled={payment.isSubmitting}
            onChange={payment.setApplyCredits}
          />
        </RowGroup>
      )}
      <PriceBreakdown
        priceLabel={priceLabel}
        price={payment.price}
        creditsUsed={payment.creditsUsed}
        totalLabel="To pay"
      />
    </>
  );
};

export default PaymentSummary;
