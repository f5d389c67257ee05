import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ChoiceRow,
  Notice,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import CartButton from '../../components/pharmacy/CartButton';
import DrugFacts from '../../components/pharmacy/DrugFacts';
import DrugSummary from '../../components/pharmacy/DrugSummary';
import QuantityStepper from '../../components/pharmacy/QuantityStepper';
import {
  describeDrug,
  formatValidity,
  getConsultationParams,
  hasListedPrice,
  UNAVAILABLE_TEXTS,
} from '../../content/pharmacy';
import { useFormatMoney } from '../../hooks/useConfig';
import { useDrug } from '../../hooks/useDrugs';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useFindPrescribedItem } from '../../hooks/useOrders';
import { useProfile } from '../../hooks/useProfile';
import { drugAdded, selectCartQty } from '../../store/cartSlice';
import { radii, useDisplay } from '../../theme';
import { formatCount } from '../../utils/text';

const OrderingNotice = ({ drug, prescribed, isOtherPackPrescribed }) => {
  const openRoute = useOpenRoute();
  const { timeZone } = useProfile();
  if (drug.availability !== 'in_stock') {
    return (
      <Notice message={UNAVAILABLE_TEXTS[drug.availability].explanation} />
    );
  }
  if (prescribed) {
    const { prescription, item } = prescribed;
    return (
      <Notice
        tone="primary"
        icon="prescription"
        title={item.dose}
        message={`${prescription.doctorName} prescribed this. You can order ${formatCount(item.remainingQty, 'pack')} until ${formatValidity(prescription.expiresAt, timeZone)}.`}
      />
    );
  }
  if (!drug.rxOnly) {
    return null;
  }
  return isOtherPackPrescribed ? (
    <Notice
      icon="prescription"
      message="Your prescription is for another pack size. Choose it below."
    />
  ) : (
    <Notice
      icon="prescription"
      message="You need a prescription from one of our doctors to order this."
    >
      <Button
        compact
        variant="outline"
        label="Consult a doctor"
        onPress={() =>
          openRoute('NewConsultation', getConsultationParams(drug))
        }
      />
    </Notice>
  );
};

const CartActions = ({ drug }) => {
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const cartQty = useSelector(state => selectCartQty(state, drug.id));
  return cartQty ? (
    <>
      <QuantityStepper drug={drug} qty={cartQty} />
      <Button
        label="Go to cart"
        icon="cart-outline"
        onPress={() => openRoute('Cart')}
      />
    </>
  ) : (
    <Button
      label="Add to cart"
      icon="cart-plus"
      onPress={() => dispatch(drugAdded(drug))}
    />
  );
};

const DrugDetailScreen = ({ navigation, route }) => {
  const query = useDrug(route.params.drugId);
  const formatMoney = useFormatMoney();
  const findPrescribedItem = useFindPrescribedItem();
  const { isShort } = useDisplay();
  const shownDrug = query.data?.drug;
  const cartActions = shownDrug?.availability === 'in_stock' && (
    <CartActions drug={shownDrug} />
  );

  const renderDetail = ({ drug, packs }) => (
    <>
      <DrugSummary
        drug={drug}
        isPrescribed={Boolean(findPrescribedItem(drug.id))}
      />
      <OrderingNotice
        drug={drug}
        prescribed={findPrescribedItem(drug.id)}
        isOtherPackPrescribed={packs.some(
          pack => pack.id !== drug.id && findPrescribedItem(pack.id),
        )}
      />
      {packs.length > 1 && drug.availability !== 'controlled' && (
        <>
          <SectionTitle>Pack size</SectionTitle>
          <RowGroup role="radiogroup" aria-label="Pack size">
            {packs.map(pack => (
              <ChoiceRow
                key={pack.id}
                role="radio"
                title={pack.pack}
                subtitle={
                  UNAVAILABLE_TEXTS[pack.availability]?.label ??
                  (findPrescribedItem(pack.id) && 'On your prescription')
                }
                value={
                  hasListedPrice(pack) ? formatMoney(pack.price) : undefined
                }
                checked={pack.id === drug.id}
                onPress={() => navigation.setParams({ drugId: pack.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {/* On a short screen, a footer would come after the whole label text. */}
      {isShort && cartActions}
      <DrugFacts drug={drug} />
    </>
  );

  return (
    <Screen
      title="Medicine"
      actions={<CartButton />}
      onRefresh={query.refetch}
      readAloudText={shownDrug && describeDrug(shownDrug, formatMoney)}
      footer={!isShort && cartActions}
    >
      <QueryState
        query={query}
        errorTitle="We couldn’t load this medicine"
        skeleton={
          <>
            <Skeleton height={190} radius={radii.card} />
            <SkeletonRows />
          </>
        }
      >
        {renderDetail}
      </QueryState>
    </Screen>
  );
};

export default DrugDetailScreen;
