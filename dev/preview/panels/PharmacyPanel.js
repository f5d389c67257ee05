import { selectCartLines } from '../../../src/store/cartSlice';
import { devApi } from '../devApi';
import { AccountButtons, PanelButton, PanelSection } from '../PanelControls';

const PHARMACIST_LABELS = {
  '/dev/care-team/advance_orders': 'Move orders one step',
  '/dev/care-team/cancel_orders': 'Pharmacist cancels orders',
};
const PRICE_RISE_CENTS = 50;
const RESTOCKED_COUNT = 500;

const PharmacyPanel = ({ services: { queryClient, session, store } }) => {
  const getCartLines = () => {
    const lines = selectCartLines(store.getState());
    if (lines.length === 0) {
      throw new Error('Put a medicine in the cart first.');
    }
    return lines;
  };

  const prescribeCart = async () => {
    const items = getCartLines().map(({ drug, qty }) => ({
      drugId: drug.id,
      qty,
    }));
    await devApi.post('/dev/prescriptions', {
      userId: session.getUserId(),
      items,
    });
    queryClient.invalidateQueries();
  };

  const updateFirstDrug = async getChanges => {
    const [{ drug }] = getCartLines();
    await devApi.post(`/dev/drugs/${drug.id}`, getChanges(drug));
    queryClient.invalidateQueries();
  };

  return (
    <PanelSection title="Pharmacy">
      <AccountButtons session={session} labelsByPath={PHARMACIST_LABELS} />
      <PanelButton label="Prescribe the cart" onPress={prescribeCart} />
      <PanelButton
        label="First cart item: raise the price"
        onPress={() =>
          updateFirstDrug(drug => ({ price: drug.price + PRICE_RISE_CENTS }))
        }
      />
      <PanelButton
        label="First cart item: one left"
        onPress={() => updateFirstDrug(() => ({ stock: 1 }))}
      />
      <PanelButton
        label="First cart item: restock"
        onPress={() => updateFirstDrug(() => ({ stock: RESTOCKED_COUNT }))}
      />
    </PanelSection>
  );
};

export default PharmacyPanel;
