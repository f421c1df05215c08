import { button } from "./support/reporting.js";
import { DESKTOP, expect, test } from "./support/test.js";

const founder = { email: "founder@north.example" };

test("a new organisation's country follows the time zone before the language", async ({
  pageFor,
}) => {
  for (const [timezoneId, locale, country] of [
    ["America/Bogota", "en-US", "Colombia"],
    ["America/Toronto", "en-BS", "Bahamas"],
    ["UTC", "en-IE", "Ireland"],
    ["UTC", "en-001", "Choose"],
  ]) {
    const page = await pageFor(founder, "", { timezoneId, locale });
    await expect(button(page, /^Country/)).toContainText(country);
  }
});

test("a picker's search takes typing at once with a mouse, and raises no keyboard on a phone", async ({
  pageFor,
}) => {
  const desktop = await pageFor(founder, "", { viewport: DESKTOP, hasTouch: false });
  await button(desktop, /^Country/).click();
  await desktop.keyboard.type("peru");
  await expect(desktop.getByRole("radio")).toHaveCount(1);
  await desktop.keyboard.press("Escape");
  await expect(button(desktop, /^Country/)).toBeFocused();

  const phone = await pageFor(founder, "", { hasTouch: true });
  await button(phone, /^Country/).tap();
  await expect(phone.getByRole("button", { name: "Close" }).first()).toBeFocused();
});
