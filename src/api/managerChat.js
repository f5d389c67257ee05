/** @import {ManagerChatStatus} from './schema' */

export const MANAGER_THREAD_PATH = '/manager-messages';

/** @returns {Promise<ManagerChatStatus>} */
export const fetchChatStatus = async http =>
  (await http.get('/manager-chat')).data;

/** @returns {Promise<ManagerChatStatus>} */
export const markChatRead = async (http, messageId) =>
  (await http.post('/manager-chat/read', { messageId })).data;
