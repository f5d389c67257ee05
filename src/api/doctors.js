/** @import {Doctor, DoctorPage} from './schema' */

/** @returns {Promise<DoctorPage>} */
export const fetchDoctors = async (http, { area, cursor }) =>
  (await http.get('/doctors', { params: { area, cursor } })).data;

/** @returns {Promise<Doctor>} */
export const fetchDoctor = async (http, doctorId) =>
  (await http.get(`/doctors/${doctorId}`)).data;
