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

const EMPTY_DRAFT = {};

// The key of a draft is the thread path of a composer, or the name of a form.
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { messages: [], draftsByKey: {} },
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
    /** Merges `changes` into the draft, and removes a draft whose fields are all empty. */
    draftUpdated: ({ draftsByKey }, { payload: { key, changes } }) => {
      draftsByKey[key] = { ...draftsByKey[key], ...changes };
      if (!Object.values(draftsByKey[key]).some(Boolean)) {
        delete draftsByKey[key];
      }
    },
    draftCleared: ({ draftsByKey }, { payload: key }) => {
      delete draftsByKey[key];
    },
  },
});

export const {
  draftCleared,
  draftUpdated,
  messageQueued,
  messageRemoved,
  messageUpdated,
} = outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;

/** @returns {OutboxMessage[]} Oldest first. */
export const selectOutboxMessages = state => state.account.outbox.messages;

export const selectDraft = (state, key) =>
  state.account.outbox.draftsByKey[key] ?? EMPTY_DRAFT;
