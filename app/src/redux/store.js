import { configureStore } from "@reduxjs/toolkit";
import { sessionReducer } from "./session";

export const store = configureStore({ reducer: { session: sessionReducer } });

export const currentSession = () => store.getState().session;
