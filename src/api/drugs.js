/** @import {AxiosInstance} from 'axios' */
/** @import {Drug, DrugCategory, DrugSearchPage, DrugWithPacks} from './schema' */

/**
 * @param {AxiosInstance} http
 * @param {{q?: string, category?: string, cursor?: string}} params
 * @returns {Promise<DrugSearchPage>}
 */
export const searchDrugs = async (http, params) =>
  (await http.get('/drugs', { params })).data;

/** @returns {Promise<DrugWithPacks>} */
export const fetchDrug = async (http, drugId) =>
  (await http.get(`/drugs/${drugId}`)).data;

/** @returns {Promise<DrugCategory[]>} */
export const fetchDrugCategories = async http =>
  (await http.get('/drug-categories')).data.items;

/** @returns {Promise<Drug[]>} */
export const fetchOrderedDrugs = async http =>
  (await http.get('/ordered-drugs')).data.items;
