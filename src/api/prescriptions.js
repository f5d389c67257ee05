/** @import {Prescription} from './schema' */

/** @returns {Promise<Prescription>} */
export const fetchPrescription = async (http, prescriptionId) =>
  (await http.get(`/prescriptions/${prescriptionId}`)).data;
