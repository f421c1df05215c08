import { createSlice } from "@reduxjs/toolkit";
import { version } from "../../package.json";
import { sessionEnded } from "./session";

export const APP_VERSION = version;

/** `behind`: a reply held something that this app does not know. `tooOld`: the server refuses it. */
const current = { behind: false, tooOld: false };

const slice = createSlice({
  name: "version",
  initialState: current,
  reducers: {
    foundBehind: (state) => void (state.behind = true),
    foundTooOld: (state) => void (state.tooOld = true),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => current),
});

export const { foundBehind, foundTooOld } = slice.actions;
export const versionReducer = slice.reducer;
