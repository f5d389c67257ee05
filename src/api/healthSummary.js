/** @import {HealthSummary} from './schema' */
import { fromByteArray } from 'base64-js';

/** @returns {Promise<HealthSummary>} */
export const fetchHealthSummary = async http =>
  (await http.get('/health-summary')).data;

/** Resolves to the PDF as base64. */
export const fetchHealthSummaryPdf = async http => {
  const { data } = await http.get('/health-summary/pdf', {
    responseType: 'arraybuffer',
  });
  return fromByteArray(new Uint8Array(data));
};
