/** @import {Profile} from './schema' */

export const PROFILE_QUERY_KEY = ['me'];

/** @returns {Promise<Profile>} */
export const fetchProfile = async http => (await http.get('/me')).data;

/** @returns {Promise<Profile>} */
export const updateProfile = async (http, changes) =>
  (await http.patch('/me', changes)).data;
