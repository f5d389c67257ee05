/** @import {Address, AddressInput} from './schema' */

/** @returns {Promise<Address[]>} */
export const fetchAddresses = async http =>
  (await http.get('/addresses')).data.items;

/**
 * Replaces the address with that `id`, or adds one when there is no `id`.
 * @param {import('axios').AxiosInstance} http
 * @param {AddressInput & {id?: string}} address
 * @returns {Promise<Address>}
 */
export const saveAddress = async (http, { id, ...fields }) =>
  (
    await (id
      ? http.put(`/addresses/${id}`, fields)
      : http.post('/addresses', fields))
  ).data;

export const deleteAddress = (http, addressId) =>
  http.delete(`/addresses/${addressId}`);
