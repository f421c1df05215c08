import { button } from "./reporting.js";

export const cards = (page) => button(page, /#\d+ · /);
export const tab = (page, name) => page.getByRole("tab", { name });
export const radio = (page, name) => page.getByRole("radio", { name });
export const textbox = (page, name) => page.getByRole("textbox", { name });
export const dialog = (page) => page.getByRole("dialog");
export const timeline = (page) => page.getByRole("list", { name: "Timeline" });

/** Chooses an option in the sheet that a field opens. */
export async function pick(page, label, option) {
  await button(page, new RegExp(`^${label}`)).click();
  await radio(page, option).click();
}
