import { screen, waitFor } from '@testing-library/react-native';
import { buildMedication } from '../../../test/fakes/api/medications';
import { buildDrug } from '../../../test/fakes/api/pharmacy';
import { renderScreen } from '../../../test/renderScreen';
import MedicineRows from '../../components/medications/MedicineRows';
import { cartFilled, selectCartLines } from '../../store/cartSlice';

const renderRows = (fields, renewal, cartLines = []) =>
  renderScreen(MedicineRows, {
    setUp: ({ api, services }) => {
      api.state.medications = [buildMedication(fields)];
      Object.assign(api.state.renewal, renewal);
      services.store.dispatch(cartFilled(cartLines));
    },
  });

const pressRenew = async (renewal, cartLines) => {
  const context = await renderRows(
    { runsOutOn: '2020-01-01' },
    renewal,
    cartLines,
  );
  await context.user.press(
    await screen.findByRole('button', { name: 'Renew: Amlodipine 5 mg' }),
  );
  await waitFor(() => expect(context.getOpenedRoute()).toBeDefined());
  return context;
};

test('a cart renewal fills the cart and opens Checkout', async () => {
  const drug = buildDrug();

  const { services, getOpenedRoute } = await pressRenew({
    kind: 'cart',
    drug,
    qty: 2,
  });

  expect(getOpenedRoute().name).toBe('Checkout');
  expect(selectCartLines(services.store.getState())).toMatchObject([
    { drug, qty: 2 },
  ]);
});

test('a cart renewal excludes the other lines of the cart', async () => {
  const [renewedDrug, otherDrug] = [buildDrug(), buildDrug()];

  const { getOpenedRoute } = await pressRenew(
    { kind: 'cart', drug: renewedDrug },
    [renewedDrug, otherDrug].map(drug => ({ drug, qty: 1 })),
  );

  expect(getOpenedRoute().params).toEqual({ excludedDrugIds: [otherDrug.id] });
});

test('a search renewal opens the Pharmacy tab with searchText', async () => {
  const { getOpenedRoute } = await pressRenew({ kind: 'search' });

  expect(getOpenedRoute()).toEqual({
    name: 'Pharmacy',
    params: { searchText: 'Amlodipine 5 mg' },
  });
});

test('the My medicines row names a revoked prescription', async () => {
  await renderRows({ isPrescriptionRevoked: true });

  expect(
    await screen.findByText(/Amlodipine 5 mg: prescription withdrawn/),
  ).toBeOnTheScreen();
});
