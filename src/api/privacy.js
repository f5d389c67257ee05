/** @import {AccessLogEntryPage, Profile, SignedInPhonePage} from './schema' */

/** @returns {Promise<Profile>} */
export const recordConsent = async (http, noticeVersion) =>
  (await http.post('/me/consent', { noticeVersion })).data;

/** @returns {Promise<AccessLogEntryPage>} */
export const fetchAccessLog = async (http, cursor) =>
  (await http.get('/me/access-log', { params: { cursor } })).data;

/** @returns {Promise<SignedInPhonePage>} */
export const fetchSignedInPhones = async (http, cursor) =>
  (await http.get('/me/sessions', { params: { cursor } })).data;

export const signOutPhone = (http, sessionId) =>
  http.delete(`/me/sessions/${sessionId}`);

/** @returns {Promise<string>} A short-lived download URL. */
export const createExportUrl = async http =>
  (await http.post('/me/export')).data.url;

export const requestDeletionCode = http => http.post('/me/deletion-code');

export const deleteAccount = (http, code) =>
  http.delete('/me', { data: { code } });
