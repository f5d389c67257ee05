import { getPatientPath } from './patientPath';

/** @import {Measurement, MeasurementPage} from './schema' */

/** @returns {Promise<MeasurementPage>} */
export const fetchMeasurements = async (http, params, ownerId) =>
  (await http.get(getPatientPath('/measurements', ownerId), { params })).data;

/**
 * Creates the reading, or replaces the one with the same `id`.
 * @returns {Promise<Measurement>}
 */
export const postMeasurement = async (http, measurement) =>
  (await http.post('/measurements', measurement)).data;

export const deleteMeasurement = (http, measurementId) =>
  http.delete(`/measurements/${measurementId}`);
