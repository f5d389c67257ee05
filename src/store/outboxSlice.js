import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} OutboxMessage
 * @property {string} id Becomes the message's id on the server, which makes a resend harmless.
 * @property {string} threadPath The API path that lists and accepts the thread's messages.
 * @property {{text: string, imageId?: string}} body The request body, apart from `id`.
 * @property {string} [photoUri] A local photo, uploaded before the message.
 * @property {string} queuedAt
 * @property {boolean} [isDelayed] An attempt failed, and another will follow.
 * @property {string} [refusal] The server's reason for refusing it. No attempt will follow.
 */

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { messages: [], draftsByThreadPath: {} },
  reducers: {
    /** Appends the message, replacing an earlier one with the same id. */
    messageQueued: (state, { payload: message }) => {
      state.messages = state.messages.filter(({ id }) => id !== message.id);
      state.messages.push(message);
    },
    messageUpdated: (state, { payload: { id, ...changes } }) => {
      state.messages = state.messages.map(message =>
        message.id === id ? { ...message, ...changes } : message,
      );
    },
    messageRemoved: (state, { payload: id }) => {
      state.messages = state.messages.filter(message => message.id !== id);
    },
    draftSaved: (state, { payload: { threadPath, text } }) => {
      if (text) {
        state.draftsByThreadPath[threadPath] = text;
      } else {
        delete state.draftsByThreadPath[threadPath];
      }
    },
  },
});

export const { draftSaved, messageQueued, messageRemoved, messageUpdated } =
  outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;

/** @returns {OutboxMessage[]} Oldest first. */
export const selectOutboxMessages = state => state.account.outbox.messages;

export const selectDraft = (state, threadPath) =>
  state.account.outbox.draftsByThreadPath[threadPath] ?? '';
