import { createSlice } from "@reduxjs/toolkit";

/** `userId` is null for someone who has signed in but has no organisation yet. */
const nobody = { signedIn: false, userId: null, endedBecause: null };

const slice = createSlice({
  name: "session",
  initialState: { ...nobody, server: null },
  reducers: {
    serverChosen: (state, { payload }) => ({ ...state, server: payload }),
    sessionBegan: (state, { payload }) => ({ ...state, ...nobody, ...payload, signedIn: true }),
    sessionEnded: (state, { payload }) => ({ ...state, ...nobody, endedBecause: payload ?? null }),
  },
});

export const { serverChosen, sessionBegan, sessionEnded } = slice.actions;
export const sessionReducer = slice.reducer;
