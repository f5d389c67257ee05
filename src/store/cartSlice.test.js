import {
  cartFilled,
  cartReducer,
  drugAdded,
  MAX_LINE_QTY,
  orderCreated,
  orderSettled,
  qtyChanged,
  savedForLaterChanged,
} from './cartSlice';

const aspirin = { id: 'aspirin' };
const metformin = { id: 'metformin' };

const listQuantities = (...actions) =>
  Object.fromEntries(
    actions
      .reduce(cartReducer, undefined)
      .lines.map(line => [line.drug.id, line.qty]),
  );

const buildSettledOrder = fields => ({
  id: 'order',
  paidAt: '2026-03-02T09:00:00Z',
  items: [{ drugId: aspirin.id }],
  ...fields,
});

test('adding a drug twice merges into one line', () => {
  expect(listQuantities(drugAdded(aspirin), drugAdded(aspirin))).toEqual({
    aspirin: 2,
  });
});

test('filling twice from one prescription does not double it', () => {
  const action = cartFilled([{ drug: metformin, qty: 2 }]);

  expect(listQuantities(action, action)).toEqual({ metformin: 2 });
});

test.each([
  [0, 1],
  [1000, MAX_LINE_QTY],
])('a quantity of %i becomes %i', (qty, expectedQty) => {
  expect(
    listQuantities(drugAdded(aspirin), qtyChanged({ drugId: aspirin.id, qty })),
  ).toEqual({ aspirin: expectedQty });
});

test('adding a saved drug moves it back without raising its quantity', () => {
  const saved = savedForLaterChanged({
    drugId: aspirin.id,
    isSavedForLater: true,
  });

  expect(
    [drugAdded(aspirin), saved, drugAdded(aspirin)].reduce(
      cartReducer,
      undefined,
    ).lines,
  ).toEqual([{ drug: aspirin, qty: 1, isSavedForLater: false }]);
});

test('a paid order takes only its own items out', () => {
  expect(
    listQuantities(
      drugAdded(aspirin),
      drugAdded(metformin),
      orderCreated('order'),
      orderSettled(buildSettledOrder()),
    ),
  ).toEqual({ metformin: 1 });
});

test('an order cancelled before payment leaves the cart as it is', () => {
  expect(
    listQuantities(
      drugAdded(aspirin),
      orderCreated('order'),
      orderSettled(buildSettledOrder({ paidAt: null })),
    ),
  ).toEqual({ aspirin: 1 });
});
