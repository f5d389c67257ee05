/** @import {MedicalRecord, MedicalRecordInput, MedicalRecordPage} from './schema' */

export const MAX_RECORD_PHOTO_COUNT = 10;

/** @returns {Promise<MedicalRecordPage>} */
export const fetchRecords = async (http, { type, cursor }) =>
  (await http.get('/records', { params: { type, cursor } })).data;

/** @returns {Promise<MedicalRecord>} */
export const fetchRecord = async (http, recordId) =>
  (await http.get(`/records/${recordId}`)).data;

/**
 * @param {MedicalRecordInput} body
 * @returns {Promise<MedicalRecord>}
 */
export const createRecord = async (http, body) =>
  (await http.post('/records', body)).data;

/** A 404 counts as success, because a repeat after a lost response finds the record deleted. */
export const deleteRecord = (http, recordId) =>
  http.delete(`/records/${recordId}`).catch(error => {
    if (error.status !== 404) {
      throw error;
    }
  });
