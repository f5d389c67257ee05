/** Pharmacy steps that end-to-end tests and screenshot scenes share. */

export const findDrug = async (server, account, query) =>
  (await server.get(`/drugs?q=${encodeURIComponent(query)}`, account)).items[0];

/** `lines` are `{drug, qty}`. */
const toItems = lines =>
  lines.map(({ drug, qty }) => ({ drugId: drug.id, qty }));

export const prescribeLines = (server, account, lines) =>
  server.post('/dev/prescriptions', {
    userId: account.profile.id,
    items: toItems(lines),
  });

/** Creates an unpaid order to the account's default address. */
export const createOrder = async (server, account, lines) => {
  const [address] = (await server.get('/addresses', account)).items;
  return server.post(
    '/orders',
    { items: toItems(lines), addressId: address.id },
    account,
  );
};

export const runPharmacist = (server, account, actionName = 'advance_orders') =>
  server.post(`/dev/care-team/${actionName}`, { userId: account.profile.id });

export const fillCart = (app, lines) =>
  app.callService('store', 'dispatch', {
    type: 'cart/cartFilled',
    payload: lines,
  });

export const searchMedicines = (page, text) =>
  page.getByRole('searchbox', { name: 'Search medicines' }).fill(text);
