import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../../test/fakes/api/pharmacy';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import OrderStatusScreen from './OrderStatusScreen';

describe('OrderStatus', () => {
  const renderOrder = async fields => {
    const order = buildOrder(fields);
    const context = await renderScreen(OrderStatusScreen, {
      params: { orderId: order.id },
      setUp: ({ api }) => api.state.orders.push(order),
    });
    return { ...context, order };
  };

  const confirmCancellation = async user => {
    await user.press(
      await screen.findByRole('button', { name: 'Cancel this order' }),
    );
    await user.press(
      await screen.findByRole('button', { name: 'Cancel the order' }),
    );
  };

  test('cancelling names the money and credits that come back', async () => {
    const { user } = await renderOrder({ creditsUsed: 100, total: 260 });

    await confirmCancellation(user);

    expect(
      await screen.findByText(/returning \$2.60 and 100 credits/),
    ).toBeVisible();
  });

  test('an order packed in the meantime explains why it cannot be cancelled', async () => {
    const { api, order, user } = await renderOrder();
    api.post('/orders/<orderId>/cancel', () => {
      Object.assign(order, { state: 'packed', canCancel: false });
      abort(409, 'order_already_packed', 'This order has already been packed.');
    });

    await confirmCancellation(user);

    expect(
      await screen.findByText('This order has already been packed.'),
    ).toBeOnTheScreen();
  });

  test('dose reminders open with the order', async () => {
    const { getOpenedRoute, order, user } = await renderOrder();

    await user.press(
      await screen.findByRole('button', { name: 'Set dose reminders' }),
    );

    expect(getOpenedRoute()).toEqual({
      name: 'Medications',
      params: { orderId: order.id },
    });
  });
});
