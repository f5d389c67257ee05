import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { buildPayment } from '../../../test/fakes/api/payments';
import { renderScreen } from '../../../test/renderScreen';
import { usePayment } from '../../hooks/usePayment';
import PayButton from './PayButton';
import PaymentSummary from './PaymentSummary';

const ORDER_ID = '00000000-0000-4000-8000-0000000000b1';
const CHECKOUT_URL = 'https://pay.example/checkout';

const renderPayment = async ({ payment: paymentFields, ...options } = {}) => {
  const onPaid = jest.fn();
  const createPayable = jest.fn(async () => ({ orderId: ORDER_ID }));
  const Checkout = () => {
    const payment = usePayment({
      scope: 'checkout',
      price: 1800,
      request: { items: [] },
      createPayable,
      onPaid,
    });
    return (
      <>
        <PaymentSummary payment={payment} priceLabel="Medicines" />
        <PayButton payment={payment} />
      </>
    );
  };
  const context = await renderScreen(Checkout, options);
  context.api.state.payment = buildPayment(paymentFields);
  return {
    ...context,
    onPaid,
    createPayable,
    pressPay: async () =>
      context.user.press(
        await screen.findByRole('button', { name: 'Pay $17.00' }),
      ),
    listPaymentKeys: () =>
      context.api
        .findRequests('POST', '/payments')
        .map(request => request.headers['Idempotency-Key']),
  };
};

const pendingFields = { state: 'pending', checkoutUrl: CHECKOUT_URL };

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
});

test('turning credits off pays the full price', async () => {
  const { api, user } = await renderPayment();

  await user.press(await screen.findByRole('switch', { name: /100 credits/ }));
  await user.press(screen.getByRole('button', { name: 'Pay $18.00' }));

  expect(api.findRequests('POST', '/payments')[0].body).toEqual({
    orderId: ORDER_ID,
    applyCredits: false,
  });
});

test('a successful payment is reported once and forgets its keys', async () => {
  const { onPaid, pressPay, services } = await renderPayment();

  await pressPay();

  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
  expect(services.store.getState().account.paymentAttempts).toEqual({});
});

test('a retry after a lost response sends the same keys', async () => {
  const { api, createPayable, listPaymentKeys, pressPay } =
    await renderPayment();
  api.post('/payments', () => {
    throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
  });
  await pressPay();
  await screen.findByText(/You won’t be charged twice/);

  await pressPay();

  await waitFor(() => expect(listPaymentKeys()).toHaveLength(2));
  expect(new Set(listPaymentKeys()).size).toBe(1);
  expect(new Set(createPayable.mock.calls.flat()).size).toBe(1);
});

test('a retry after a decline is a new payment of the same order', async () => {
  const { createPayable, listPaymentKeys, pressPay } = await renderPayment({
    payment: { state: 'declined' },
  });
  await pressPay();
  await screen.findByText(/Your payment was declined/);

  await pressPay();

  await waitFor(() => expect(new Set(listPaymentKeys()).size).toBe(2));
  expect(new Set(createPayable.mock.calls.flat()).size).toBe(1);
});

test('a pending payment opens its checkout page and replaces Pay', async () => {
  const { pressPay } = await renderPayment({ payment: pendingFields });

  await pressPay();

  expect(await screen.findByText('Waiting for your payment')).toBeVisible();
  expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL);
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('a pending payment that succeeds is reported once', async () => {
  const { api, onPaid, pressPay, services } = await renderPayment({
    payment: pendingFields,
  });
  await pressPay();
  await screen.findByText('Waiting for your payment');

  api.state.payment.state = 'succeeded';
  await act(() => services.queryClient.invalidateQueries());

  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
});

test('stopping a pending payment offers Pay again', async () => {
  const { pressPay, user } = await renderPayment({ payment: pendingFields });
  await pressPay();

  await user.press(
    await screen.findByRole('button', { name: 'Stop this payment' }),
  );

  expect(await screen.findByRole('button', { name: /^Pay/ })).toBeEnabled();
});

test('offline, Pay is disabled and says why', async () => {
  await renderPayment({ isOnline: false });

  expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
  expect(screen.getByText('Paying needs a connection.')).toBeVisible();
});
