import { createSlice } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from './sessionSlice';

const resetAccountFlags = state => ({
  ...state,
  isDisplayModeUnsaved: false,
  isTourPending: false,
});

// The display mode outlives a session, so that the sign-in screen stays readable.
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    displayMode: 'standard',
    isDisplayModeUnsaved: false,
    isTourPending: false,
  },
  reducers: {
    displayModeChosen: (state, { payload: displayMode }) => ({
      ...state,
      displayMode,
      isDisplayModeUnsaved: true,
    }),
    displayModeReceived: (state, { payload: displayMode }) =>
      state.isDisplayModeUnsaved && displayMode !== state.displayMode
        ? state
        : { ...state, displayMode, isDisplayModeUnsaved: false },
    tourRequested: state => ({ ...state, isTourPending: true }),
    tourFinished: state => ({ ...state, isTourPending: false }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, resetAccountFlags)
      .addCase(sessionExpired, resetAccountFlags),
});

export const {
  displayModeChosen,
  displayModeReceived,
  tourFinished,
  tourRequested,
} = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
