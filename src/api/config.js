/** @import {AxiosInstance} from 'axios' */

/** @param {AxiosInstance} http */
export const fetchConfig = async http => (await http.get('/config')).data;
