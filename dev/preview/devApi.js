import axios from 'axios';

/** Calls the dev server's `/dev` routes, also while the app is switched offline. */
export const devApi = axios.create({ baseURL: '/api' });
