import { createSelector, createSlice } from '@reduxjs/toolkit';

/** @import {Drug} from '../api/schema' */

/**
 * @typedef {object} CartLine
 * @property {Drug} drug As the patient saw it, price included, when she added it.
 * @property {number} qty Packs.
 * @property {boolean} isSavedForLater The line stays out of the next order.
 */

export const MAX_LINE_QTY = 99;

const findLine = (cart, drugId) =>
  cart.lines.find(line => line.drug.id === drugId);

const removeLines = (cart, drugIds) => {
  cart.lines = cart.lines.filter(line => !drugIds.includes(line.drug.id));
};

const clampQty = qty => Math.min(Math.max(qty, 1), MAX_LINE_QTY);

const setLine = (cart, drug, qty) => {
  const values = { drug, qty: clampQty(qty), isSavedForLater: false };
  const line = findLine(cart, drug.id);
  if (line) {
    Object.assign(line, values);
  } else {
    cart.lines.push(values);
  }
};

const updateLine = (cart, drugId, changes) => {
  Object.assign(findLine(cart, drugId) ?? {}, changes);
};

const cartSlice = createSlice({
  name: 'cart',
  // `pendingOrderId` is the order made from these lines, until it is paid or cancelled.
  initialState: { lines: [], pendingOrderId: null },
  reducers: {
    drugAdded(cart, { payload: drug }) {
      const line = findLine(cart, drug.id);
      setLine(
        cart,
        drug,
        line && !line.isSavedForLater ? line.qty + 1 : (line?.qty ?? 1),
      );
    },
    /** Sets each `{drug, qty}` of the payload, so that repeating it changes nothing. */
    cartFilled(cart, { payload: items }) {
      items.forEach(({ drug, qty }) => setLine(cart, drug, qty));
    },
    qtyChanged(cart, { payload: { drugId, qty } }) {
      updateLine(cart, drugId, { qty: clampQty(qty) });
    },
    savedForLaterChanged(cart, { payload: { drugId, isSavedForLater } }) {
      updateLine(cart, drugId, { isSavedForLater });
    },
    drugRemoved(cart, { payload: drugId }) {
      removeLines(cart, [drugId]);
    },
    drugReplaced(cart, { payload: { drugId, replacement, qty } }) {
      removeLines(cart, [drugId]);
      setLine(cart, replacement, qty);
    },
    orderCreated(cart, { payload: orderId }) {
      cart.pendingOrderId = orderId;
    },
    /** Takes the order that was paid or cancelled. Only a paid order's items leave the cart. */
    orderSettled(cart, { payload: order }) {
      if (cart.pendingOrderId === order.id) {
        cart.pendingOrderId = null;
        removeLines(
          cart,
          order.paidAt ? order.items.map(item => item.drugId) : [],
        );
      }
    },
  },
});

export const {
  cartFilled,
  drugAdded,
  drugRemoved,
  drugReplaced,
  orderCreated,
  orderSettled,
  qtyChanged,
  savedForLaterChanged,
} = cartSlice.actions;
export const cartReducer = cartSlice.reducer;

const selectAllLines = state => state.account.cart.lines;

export const selectCartLines = createSelector(selectAllLines, lines =>
  lines.filter(line => !line.isSavedForLater),
);

export const selectSavedLines = createSelector(selectAllLines, lines =>
  lines.filter(line => line.isSavedForLater),
);

export const selectCartQty = (state, drugId) =>
  selectCartLines(state).find(line => line.drug.id === drugId)?.qty ?? 0;

export const selectPendingOrderId = state => state.account.cart.pendingOrderId;
