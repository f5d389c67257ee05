/** @import {Payment, PaymentCreate, PaymentQuote} from './schema' */

/** Returns the axios options that make a repeated request return its first result. */
export const withIdempotencyKey = key => ({
  headers: { 'Idempotency-Key': key },
});

/** @returns {Promise<PaymentQuote>} */
export const fetchPaymentQuote = async (http, price) =>
  (await http.get('/payment-quote', { params: { price } })).data;

/**
 * @param {PaymentCreate} body
 * @returns {Promise<Payment>}
 */
export const createPayment = async (http, body, key) =>
  (await http.post('/payments', body, withIdempotencyKey(key))).data;

/** @returns {Promise<Payment>} */
export const fetchPayment = async (http, paymentId) =>
  (await http.get(`/payments/${paymentId}`)).data;

/** @returns {Promise<Payment>} */
export const cancelPayment = async (http, paymentId) =>
  (await http.post(`/payments/${paymentId}/cancel`)).data;
