/** @import {Alert, AlertDetail, AlertLimits} from './schema' */
import { getPatientPath } from './patientPath';

/** @returns {Promise<{items: Alert[], nextCursor: ?string}>} */
export const fetchAlerts = async (http, cursor, ownerId) =>
  (await http.get(getPatientPath('/alerts', ownerId), { params: { cursor } }))
    .data;

/** @returns {Promise<AlertDetail>} */
export const fetchAlert = async (http, alertId, ownerId) =>
  (await http.get(getPatientPath(`/alerts/${alertId}`, ownerId))).data;

export const markAlertSeen = (http, alertId, ownerId) =>
  http.post(getPatientPath(`/alerts/${alertId}/seen`, ownerId));

/** @returns {Promise<Alert>} */
export const acknowledgeAlert = async (http, alertId) =>
  (await http.post(`/alerts/${alertId}/acknowledge`)).data;

/** @returns {Promise<AlertLimits>} */
export const fetchAlertLimits = async http =>
  (await http.get('/alert-limits')).data;
