import { getPatientPath } from './patientPath';

/** @import {Measurement, MeasurementPage} from './schema' */

/** @returns {Promise<MeasurementPage>} */
export const fetchMeasurements = async (http, params, ownerId) =>
  (await http.get(getPatientPath('/measurements', ownerId), { params })).data;

/** @returns {Promise<Measurement>} */
export const createMeasurement = async (http, measurement) =>
  (await http.post('/measurements', measurement)).data;

/** @returns {Promise<Measurement>} */
export const updateMeasurement = async (http, { id, ...values }) =>
  (await http.put(`/measurements/${id}`, values)).data;

export const deleteMeasurement = (http, measurementId) =>
  http.delete(`/measurements/${measurementId}`);
