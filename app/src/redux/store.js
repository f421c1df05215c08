import { configureStore } from "@reduxjs/toolkit";
import { sessionReducer } from "./session";
import { versionReducer } from "./version";

export const store = configureStore({
  reducer: { session: sessionReducer, version: versionReducer },
});

export const currentSession = () => store.getState().session;
