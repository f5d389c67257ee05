import { useOrderedDrugs } from '../../hooks/useDrugs';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import {
  useFindPrescribedItem,
  useOrders,
  useUsablePrescriptions,
} from '../../hooks/useOrders';
import { ListRow, RowGroup, SectionTitle } from '../common';
import MedicineRows from '../medications/MedicineRows';
import DrugRow from './DrugRow';
import OrderRow from './OrderRow';
import PrescriptionOffer from './PrescriptionOffer';

const OPEN_ORDER_STATES = ['paid', 'packed', 'shipped'];

/** What the Pharmacy tab shows before any search: the patient's own medicines first. */
const PharmacyShortcuts = () => {
  const openRoute = useOpenRoute();
  const findPrescribedItem = useFindPrescribedItem();
  const prescriptions = useUsablePrescriptions().data ?? [];
  const orderedDrugs = useOrderedDrugs().data ?? [];
  const orders = useOrders().data ?? [];
  const openOrders = orders.filter(order =>
    OPEN_ORDER_STATES.includes(order.state),
  );

  return (
    <>
      <RowGroup>
        <MedicineRows />
        {openOrders.map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
        {orders.length > openOrders.length && (
          <ListRow
            icon="history"
            title="All my orders"
            onPress={() => openRoute('Orders')}
          />
        )}
      </RowGroup>
      {prescriptions.length > 0 && (
        <SectionTitle>Your prescriptions</SectionTitle>
      )}
      {prescriptions.map(prescription => (
        <PrescriptionOffer key={prescription.id} prescription={prescription} />
      ))}
      {orderedDrugs.length > 0 && <SectionTitle>Buy again</SectionTitle>}
      <RowGroup>
        {orderedDrugs.map(drug => (
          <DrugRow
            key={drug.id}
            drug={drug}
            isPrescribed={Boolean(findPrescribedItem(drug.id))}
          />
        ))}
      </RowGroup>
      <SectionTitle>All medicines</SectionTitle>
    </>
  );
};

export default PharmacyShortcuts;
