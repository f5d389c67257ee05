import { v4 as createUuid } from 'uuid';
import { createPage } from '../createFakeApi';

export const buildDrug = fields => ({
  id: createUuid(),
  name: 'Aspirin',
  displayName: 'Aspirin 81 mg',
  genericName: 'aspirin',
  strength: '81 mg',
  dosageForm: 'tablet',
  pack: '30 tablets',
  packLabel: '30 tablets',
  price: 360,
  rxOnly: false,
  category: 'Heart & blood pressure',
  labelSetId: null,
  stock: 100,
  availability: 'in_stock',
  ...fields,
});

const DELIVERY_ADDRESS = {
  recipient: 'Ruth Adler',
  phone: '+12025550101',
  line: '14 Maple Court',
  city: 'Springfield',
  postcode: '',
  deliveryNote: '',
};

export const buildAddress = fields => ({
  id: createUuid(),
  ...DELIVERY_ADDRESS,
  isDefault: true,
  ...fields,
});

export const buildOrderItem = (drug = buildDrug(), qty = 1) => ({
  drug,
  drugId: drug.id,
  displayName: drug.displayName,
  qty,
  price: drug.price,
});

export const buildOrder = fields => ({
  id: createUuid(),
  state: 'paid',
  items: [buildOrderItem()],
  subtotal: 360,
  creditsUsed: 0,
  total: 360,
  prescriptionId: null,
  addressId: null,
  address: DELIVERY_ADDRESS,
  paymentId: null,
  pendingPayment: null,
  canCancel: true,
  cancellationReason: null,
  createdAt: '2026-03-02T09:00:00Z',
  paidAt: '2026-03-02T09:00:00Z',
  packedAt: null,
  shippedAt: null,
  deliveredAt: null,
  cancelledAt: null,
  ...fields,
});

const findById = (rows, id) => rows.find(row => row.id === id);

const summarizeOrder = ({
  id,
  state,
  items,
  subtotal,
  creditsUsed,
  total,
  createdAt,
}) => ({
  id,
  state,
  items: items.map(({ drugId, displayName, qty, price }) => ({
    drugId,
    displayName,
    qty,
    price,
  })),
  subtotal,
  creditsUsed,
  total,
  createdAt,
});

const registerCatalogRoutes = api => {
  const { state } = api;
  api.get('/drugs', () => ({
    ...createPage(state.drugs),
    correctedQuery: null,
    isPartialMatch: false,
    ...state.drugSearch,
  }));
  api.get('/drugs/<drugId>', ({ params }) => ({
    drug: {
      ...findById(state.drugs, params.drugId),
      sku: 'SKU-1',
      brandName: null,
      activeIngredients: ['aspirin'],
      labelSummary: 'Relieves pain.',
      labeler: 'Alder Labs',
    },
    packs: state.drugs,
  }));
  api.get('/drug-categories', () =>
    createPage([{ name: 'Heart & blood pressure', productCount: 1 }]),
  );
  api.get('/ordered-drugs', () => createPage(state.orderedDrugs));
  api.get('/usable-prescriptions', () => createPage(state.usablePrescriptions));
};

const registerAddressRoutes = api => {
  const { state } = api;
  api.get('/addresses', () => createPage(state.addresses));
  api.post('/addresses', ({ body }) => {
    state.addresses.push(buildAddress(body));
    return state.addresses.at(-1);
  });
  api.put('/addresses/<addressId>', ({ params, body }) =>
    Object.assign(findById(state.addresses, params.addressId), body),
  );
  api.delete('/addresses/<addressId>', ({ params }) => {
    state.addresses = state.addresses.filter(
      ({ id }) => id !== params.addressId,
    );
  });
};

const registerOrderRoutes = api => {
  const { state } = api;
  api.post('/checkout-previews', ({ body }) => ({
    items: body.items.map(({ drugId, qty }) => ({
      drug: findById(state.drugs, drugId),
      qty,
      previousPrice: null,
      isPrescribed: false,
    })),
    blocks: [],
    allergyMatches: [],
    sharedIngredients: [],
    prescription: null,
    subtotal: 0,
    ...state.checkoutPreview,
  }));
  api.post('/orders', ({ body }) => {
    const items = body.items.map(({ drugId, qty }) =>
      buildOrderItem(findById(state.drugs, drugId), qty),
    );
    state.orders.unshift(buildOrder({ items, state: 'unpaid', paidAt: null }));
    return state.orders[0];
  });
  api.get('/orders', () => createPage(state.orders.map(summarizeOrder)));
  api.get('/orders/<orderId>', ({ params }) =>
    findById(state.orders, params.orderId),
  );
  api.post('/orders/<orderId>/cancel', ({ params }) =>
    Object.assign(findById(state.orders, params.orderId), {
      state: 'refunded',
      canCancel: false,
      cancelledAt: '2026-03-02T10:00:00Z',
    }),
  );
};

/** `api.state.drugSearch` and `api.state.checkoutPreview` override fields of those responses. */
export default api => {
  Object.assign(api.state, {
    drugs: [],
    orderedDrugs: [],
    usablePrescriptions: [],
    addresses: [],
    orders: [],
  });
  registerCatalogRoutes(api);
  registerAddressRoutes(api);
  registerOrderRoutes(api);
};
