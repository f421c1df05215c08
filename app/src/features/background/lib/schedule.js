import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { runPhoneTask } from "./phoneTask";

const TASK = "osr-catch-up";
// The least that either system allows. Both may wait much longer.
const EVERY_MINUTES = 15;

/** Call it as the bundle loads: a phone that wakes the app for the task renders nothing. */
export const defineBackgroundWork = () =>
  defineTask(TASK, async () =>
    (await runPhoneTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );

/** A phone is woken whether or not anything is unsent, to hear news. Asking again changes nothing. */
export const askToBeWoken = () => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
