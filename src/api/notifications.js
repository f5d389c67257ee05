/** @import {Notification} from './schema' */

/** @returns {Promise<Notification[]>} The latest notifications, newest first. */
export const fetchNotifications = async (http, limit) =>
  (await http.get('/notifications', { params: { limit } })).data.items;
