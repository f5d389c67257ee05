/** @import {CheckoutPreview, Order, OrderSummaryPage, UsablePrescription} from './schema' */
import { withIdempotencyKey } from './payments';

/** @returns {Promise<CheckoutPreview>} */
export const previewCheckout = async (http, items) =>
  (await http.post('/checkout-previews', { items })).data;

/** @returns {Promise<Order>} */
export const createOrder = async (http, request, idempotencyKey) =>
  (await http.post('/orders', request, withIdempotencyKey(idempotencyKey)))
    .data;

/** @returns {Promise<OrderSummaryPage>} */
export const fetchOrders = async (http, cursor) =>
  (await http.get('/orders', { params: { cursor } })).data;

/** @returns {Promise<Order>} */
export const fetchOrder = async (http, orderId) =>
  (await http.get(`/orders/${orderId}`)).data;

/** @returns {Promise<Order>} */
export const cancelOrder = async (http, orderId) =>
  (await http.post(`/orders/${orderId}/cancel`)).data;

/** @returns {Promise<UsablePrescription[]>} */
export const fetchUsablePrescriptions = async http =>
  (await http.get('/usable-prescriptions')).data.items;
