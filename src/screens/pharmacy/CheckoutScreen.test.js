import { screen, waitFor } from '@testing-library/react-native';
import { buildPayment } from '../../../test/fakes/api/payments';
import {
  buildAddress,
  buildDrug,
  buildOrder,
  buildOrderItem,
} from '../../../test/fakes/api/pharmacy';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import {
  cartFilled,
  orderCreated,
  selectCartLines,
} from '../../store/cartSlice';
import CheckoutScreen from './CheckoutScreen';
import PharmacyEffects from './PharmacyEffects';

const aspirin = buildDrug();

const buildBlock = fields => ({
  drugId: aspirin.id,
  cause: 'low_stock',
  message: 'We have only 1 pack of Aspirin 81 mg in stock.',
  remedy: 'lower_qty',
  maxQty: 1,
  replacement: null,
  ...fields,
});

/** Renders with two packs of aspirin in the cart, and `pendingOrder` as the order made from it. */
const renderWithCart = (Component, { pendingOrder, profile, ...state } = {}) =>
  renderScreen(Component, {
    profile,
    setUp: ({ api, services: { store } }) => {
      Object.assign(
        api.state,
        { drugs: [aspirin], addresses: [buildAddress()] },
        state,
      );
      store.dispatch(cartFilled([{ drug: aspirin, qty: 2 }]));
      if (pendingOrder) {
        api.state.orders = [pendingOrder];
        store.dispatch(orderCreated(pendingOrder.id));
      }
    },
  });

const findPayButton = () => screen.findByRole('button', { name: /^Pay / });

describe('Checkout', () => {
  test('paying orders the cart at the total shown and opens the order', async () => {
    const { api, getOpenedRoute, user } = await renderWithCart(CheckoutScreen);

    await user.press(
      await screen.findByRole('button', { name: 'Pay $6.20', disabled: false }),
    );

    await waitFor(() =>
      expect(getOpenedRoute()).toEqual({
        name: 'OrderStatus',
        params: { orderId: api.state.orders[0].id },
      }),
    );
    expect(api.findRequests('POST', '/orders')[0].body).toEqual({
      items: [{ drugId: aspirin.id, qty: 2 }],
      addressId: api.state.addresses[0].id,
      expectedSubtotal: 720,
    });
  });

  test('a block disables Pay and names its cause', async () => {
    await renderWithCart(CheckoutScreen, {
      checkoutPreview: { blocks: [buildBlock()] },
    });

    expect(await screen.findByText(buildBlock().message)).toBeVisible();
    expect(await findPayButton()).toBeDisabled();
  });

  test('a failed preview disables Pay and names the next step', async () => {
    await renderScreen(CheckoutScreen, {
      setUp: ({ api, services: { store } }) => {
        api.state.addresses = [buildAddress()];
        api.post('/checkout-previews', () =>
          abort(500, 'internal_error', 'Something went wrong on our side.'),
        );
        store.dispatch(cartFilled([{ drug: aspirin, qty: 2 }]));
      },
    });

    expect(
      await screen.findByText('To pay, first tap “Try again” above.'),
    ).toBeVisible();
    expect(await findPayButton()).toBeDisabled();
  });

  test('a short stock offers the quantity that is left', async () => {
    const { services, user } = await renderWithCart(CheckoutScreen, {
      checkoutPreview: { blocks: [buildBlock()] },
    });

    await user.press(
      await screen.findByRole('button', { name: 'Change to 1 pack' }),
    );

    expect(selectCartLines(services.store.getState())[0].qty).toBe(1);
  });

  test('a missing prescription leads to a consultation about that medicine', async () => {
    const block = buildBlock({
      cause: 'prescription_required',
      remedy: 'consult_doctor',
    });
    const { getOpenedRoute, user } = await renderWithCart(CheckoutScreen, {
      checkoutPreview: { blocks: [block] },
    });

    await user.press(
      await screen.findByRole('button', { name: 'Consult a doctor' }),
    );

    expect(getOpenedRoute()).toEqual({
      name: 'NewConsultation',
      params: { complaint: expect.stringContaining('Aspirin 81 mg') },
    });
  });

  test('a changed price is shown and charged', async () => {
    const item = {
      drug: { ...aspirin, price: 400 },
      qty: 2,
      previousPrice: 360,
      isPrescribed: false,
    };

    await renderWithCart(CheckoutScreen, {
      checkoutPreview: { items: [item] },
    });

    expect(
      await screen.findByText(/is now \$4.00 a pack. It was \$3.60/),
    ).toBeVisible();
    expect(
      await screen.findByRole('button', { name: 'Pay $7.00' }),
    ).toBeVisible();
  });

  test('an ingredient shared with a current medicine is named', async () => {
    const shared = {
      ingredient: 'aspirin',
      itemNames: ['Aspirin 81 mg'],
      currentMedicineNames: ['Excedrin'],
    };

    await renderWithCart(CheckoutScreen, {
      checkoutPreview: { sharedIngredients: [shared] },
    });

    expect(
      await screen.findByText(
        /Aspirin 81 mg and your Excedrin both contain aspirin/,
      ),
    ).toBeVisible();
  });

  test('an allergy match is named and leaves Pay enabled', async () => {
    const match = {
      allergy: 'Ibuprofen',
      ingredient: 'aspirin',
      itemName: 'Aspirin 81 mg',
    };

    await renderWithCart(CheckoutScreen, {
      checkoutPreview: { allergyMatches: [match] },
    });

    expect(
      await screen.findByText('Check your allergy: Ibuprofen'),
    ).toBeVisible();
    expect(await findPayButton()).toBeEnabled();
  });

  test('without an allergy match, the limits of the check are stated', async () => {
    await renderWithCart(CheckoutScreen, {
      profile: { allergies: ['Latex'] },
    });

    expect(await screen.findByText(/can miss one/)).toBeVisible();
  });

  test('a cart whose payment is pending opens that order instead of a second one', async () => {
    const pendingOrder = buildOrder({
      state: 'unpaid',
      paidAt: null,
      pendingPayment: buildPayment({ state: 'pending' }),
    });

    const { getOpenedRoute } = await renderWithCart(CheckoutScreen, {
      pendingOrder,
    });

    await waitFor(() =>
      expect(getOpenedRoute()?.params).toEqual({ orderId: pendingOrder.id }),
    );
  });
});

describe('Checkout with excludedDrugIds', () => {
  const tylenol = buildDrug({ displayName: 'Tylenol 500 mg', price: 1000 });

  const renderRenewal = () =>
    renderScreen(CheckoutScreen, {
      params: { excludedDrugIds: [tylenol.id] },
      setUp: ({ api, services: { store } }) => {
        const drugs = [tylenol, aspirin];
        Object.assign(api.state, { drugs, addresses: [buildAddress()] });
        store.dispatch(cartFilled(drugs.map(drug => ({ drug, qty: 1 }))));
      },
    });

  test('an excluded line is not ordered', async () => {
    const { api, getOpenedRoute, user } = await renderRenewal();

    await user.press(
      await screen.findByRole('button', { name: 'Pay $2.60', disabled: false }),
    );

    await waitFor(() => expect(getOpenedRoute()?.name).toBe('OrderStatus'));
    expect(api.findRequests('POST', '/orders')[0].body.items).toEqual([
      { drugId: aspirin.id, qty: 1 },
    ]);
  });

  test('an excluded line can be added to the order', async () => {
    const { user } = await renderRenewal();

    await user.press(
      await screen.findByRole('button', { name: 'Add to this order' }),
    );

    expect(
      await screen.findByRole('button', { name: 'Pay $12.60' }),
    ).toBeVisible();
  });
});

test('an order paid while the app was closed leaves the cart', async () => {
  const { services } = await renderWithCart(PharmacyEffects, {
    pendingOrder: buildOrder({ items: [buildOrderItem(aspirin, 2)] }),
  });

  await waitFor(() =>
    expect(selectCartLines(services.store.getState())).toEqual([]),
  );
});
