/** @import {Profile} from './schema' */

export const requestCode = (http, phone) =>
  http.post('/auth/code', { phone }, { isAnonymous: true });

/** @returns {Promise<{token: string, profile: Profile}>} */
export const verifyCode = async (http, credentials) =>
  (await http.post('/auth/verify', credentials, { isAnonymous: true })).data;

/** @returns {Promise<string>} A new token for the current session. */
export const renewToken = async http =>
  (await http.post('/auth/renew')).data.token;

/** Takes `token` explicitly, because the phone has already ended the session. */
export const revokeToken = (http, token) =>
  http.post('/auth/sign-out', undefined, {
    isAnonymous: true,
    headers: { Authorization: `Bearer ${token}` },
  });
