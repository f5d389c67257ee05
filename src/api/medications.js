/** @import {DoseRecord, Medication, MedicationDraft, MedicationList, Renewal} from './schema' */
import { withIdempotencyKey } from './payments';

/** @returns {Promise<MedicationList>} */
export const fetchMedications = async http =>
  (await http.get('/medications')).data;

/** @returns {Promise<Medication>} */
export const createMedication = async (http, body, key) =>
  (await http.post('/medications', body, withIdempotencyKey(key))).data;

/** @returns {Promise<Medication>} */
export const updateMedication = async (http, medicationId, body) =>
  (await http.put(`/medications/${medicationId}`, body)).data;

/** @returns {Promise<Medication>} */
export const putMedicationState = async (http, medicationId, state) =>
  (await http.put(`/medications/${medicationId}/state`, { state })).data;

/** @returns {Promise<Medication>} */
export const putMedicationSupply = async (http, medicationId, body) =>
  (await http.put(`/medications/${medicationId}/supply`, body)).data;

/** @returns {Promise<DoseRecord>} The stored record, which is another phone's if that one is later. */
export const putDoseRecord = async (
  http,
  { medicationId, doseTimeId, date, status, recordedAt, takenAt },
) => {
  const body = { doseTimeId, date, status, recordedAt, takenAt };
  return (await http.put(`/medications/${medicationId}/dose-record`, body))
    .data;
};

/** @returns {Promise<Renewal>} */
export const fetchRenewal = async (http, medicationId) =>
  (await http.get(`/medications/${medicationId}/renewal`)).data;

/** @returns {Promise<MedicationDraft[]>} The items of the order, or else of the prescription. */
export const fetchMedicationDrafts = async (
  http,
  { orderId, prescriptionId },
) => {
  const sourcePath = orderId
    ? `/orders/${orderId}`
    : `/prescriptions/${prescriptionId}`;
  return (await http.get(`${sourcePath}/medication-drafts`)).data.items;
};
