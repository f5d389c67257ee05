export const buildPayment = fields => ({
  id: '00000000-0000-4000-8000-0000000000a1',
  consultationId: null,
  orderId: null,
  state: 'succeeded',
  amount: 1700,
  creditsUsed: 100,
  checkoutUrl: null,
  createdAt: '2026-03-02T09:00:00Z',
  expiresAt: '2026-03-02T09:30:00Z',
  ...fields,
});

/** Every payment route answers with `api.state.payment`. */
export default api => {
  api.state.usableCredits = 100;
  api.state.payment = buildPayment();

  api.get('/payment-quote', () => ({ usableCredits: api.state.usableCredits }));
  api.post('/payments', ({ body: { consultationId, orderId } }) =>
    Object.assign(api.state.payment, {
      consultationId: consultationId ?? null,
      orderId: orderId ?? null,
    }),
  );
  api.get('/payments/<paymentId>', () => api.state.payment);
  api.post('/payments/<paymentId>/cancel', () =>
    Object.assign(api.state.payment, { state: 'expired', checkoutUrl: null }),
  );
};
