import { createSlice } from '@reduxjs/toolkit';

const initialState = { userId: null, tokenIssuedAt: null, hasExpired: false };

// The token itself is in secure storage, never in the store.
const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: { userId, now } }) => ({
      ...initialState,
      userId,
      tokenIssuedAt: now,
    }),
    tokenRenewed: (state, { payload: { now } }) => ({
      ...state,
      tokenIssuedAt: now,
    }),
    sessionExpired: () => ({ ...initialState, hasExpired: true }),
    signedOut: () => initialState,
  },
});

export const { sessionExpired, signedIn, signedOut, tokenRenewed } =
  sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
