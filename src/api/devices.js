/** @import {AxiosInstance} from 'axios' */
/** @import {Device} from './schema' */

/**
 * @param {AxiosInstance} http The API client.
 * @returns {Promise<Device | null>} The account's paired ring.
 */
export const fetchPairedDevice = async http =>
  (await http.get('/devices')).data.items[0] ?? null;

/**
 * @param {AxiosInstance} http The API client.
 * @param {{bleId: string, model: string, name?: string}} ring The ring, which replaces any other.
 * @returns {Promise<Device>} Its new or reused Device.
 */
export const pairDevice = async (http, ring) =>
  (await http.post('/devices', ring)).data;

export const unpairDevice = async (http, deviceId) => {
  await http.delete(`/devices/${deviceId}`);
};
