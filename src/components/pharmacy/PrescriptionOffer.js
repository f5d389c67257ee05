import { formatLineTitle, formatValidity } from '../../content/pharmacy';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { AppText, Button, Card, StatusPill } from '../common';

/** A valid prescription, with what is left to order from it. */
const PrescriptionOffer = ({ prescription }) => {
  const openRoute = useOpenRoute();
  const { timeZone } = useProfile();
  return (
    <Card status="normal">
      <StatusPill
        icon="check"
        label={`Valid until ${formatValidity(prescription.expiresAt, timeZone)}`}
      />
      {prescription.items
        .filter(item => item.remainingQty > 0)
        .map(({ drug, remainingQty }) => (
          <AppText key={drug.id} variant="label">
            {formatLineTitle(drug.displayName, remainingQty)}
          </AppText>
        ))}
      <AppText variant="caption">
        Prescribed by {prescription.doctorName}
      </AppText>
      <Button
        label="Order these medicines"
        onPress={() => openRoute('Cart', { prescriptionId: prescription.id })}
      />
    </Card>
  );
};

export default PrescriptionOffer;
