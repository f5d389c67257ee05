/** @import {AxiosInstance} from 'axios' */

const HEALTH_TIMEOUT_MS = 8000;

/** @param {AxiosInstance} http */
export const fetchConfig = async http =>
  (await http.get('/config', { isAnonymous: true })).data;

/** @param {AxiosInstance} http */
export const checkHealth = http =>
  http.get('/health', { isAnonymous: true, timeout: HEALTH_TIMEOUT_MS });
