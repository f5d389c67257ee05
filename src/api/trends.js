import { getPatientPath } from './patientPath';

/** @import {Trend, SharedTrend} from './schema' */

/**
 * @param {import('axios').AxiosInstance} http
 * @param {{kind: string, range: string, date: string}} params
 * @returns {Promise<Trend | SharedTrend>}
 */
export const fetchTrend = async (http, params, ownerId) =>
  (await http.get(getPatientPath('/trends', ownerId), { params })).data;
