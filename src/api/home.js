/** @import {Home, SharedHome} from './schema' */
import { getPatientPath } from './patientPath';

/** @returns {Promise<Home | SharedHome>} */
export const fetchHome = async (http, ownerId) =>
  (await http.get(getPatientPath('/home', ownerId))).data;
