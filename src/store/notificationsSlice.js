import { createSlice } from '@reduxjs/toolkit';

const MAX_SHOWN_ID_COUNT = 300;

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { shownIds: [] },
  reducers: {
    notificationShown: (state, { payload: id }) => {
      state.shownIds = [...state.shownIds, id].slice(-MAX_SHOWN_ID_COUNT);
    },
  },
});

export const { notificationShown } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
