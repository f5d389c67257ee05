// A thread is identified by its API path, such as "/manager-messages".

export const MAX_MESSAGE_LENGTH = 2000;

/** Returns one page of the thread, newest first. */
export const fetchMessages = async (http, threadPath, cursor) =>
  (await http.get(threadPath, { params: { cursor } })).data;

/** Returns the stored message. A repeat of `body.id` returns the first one. */
export const postMessage = async (http, threadPath, body) =>
  (await http.post(threadPath, body)).data;
