/** @import {CreditEntryPage} from './schema' */

/** @returns {Promise<CreditEntryPage>} */
export const fetchCreditEntries = async (http, cursor) =>
  (await http.get('/credits', { params: { cursor } })).data;
