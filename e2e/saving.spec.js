import { button, field } from "./support/find.js";
import { blockLiveUpdates, loseNextReply } from "./support/network.js";
import { expect, test } from "./support/test.js";
import { dialog, pick, textbox } from "./support/triage.js";

const shown = (page, words) => page.getByText(words).filter({ visible: true }).first();

async function pressAndLoseReply(page, address, control) {
  await loseNextReply(page, address);
  await control.click();
  await expect(shown(page, "This needs a connection")).toBeVisible();
}

test("a save from an outdated screen leaves what a colleague changed", async ({
  page,
  plant,
  signIn,
}) => {
  const { admin, manager, supervisor, colleague } = plant;
  const save = () => button(page, "Save").click();
  await blockLiveUpdates(page);

  await signIn(admin, "admin/organisation");
  await textbox(page, /name/i).fill("Plant Northwest");
  await admin.patch("/org", { emergencyPhone: "601 555 0100" });
  await save();
  await expect
    .poll(async () => (await admin.get("/me")).org)
    .toMatchObject({ name: "Plant Northwest", emergencyPhone: "601 555 0100" });

  await admin.patch(`/users/${colleague.user.id}`, { active: false });
  await page.goto("admin/users");
  await button(page, /Sara Supervisor/).click();
  await field(page, "Name").fill("Sara Soto");
  await admin.patch(`/users/${supervisor.user.id}`, { role: "employee" });
  await save();
  await expect(button(page, /Sara Soto.*Employee/)).toBeVisible();
  await button(page, /Carlos.*Deactivated/).click();
  await pick(page, "Role", /^Manager/);
  await button(page, "Reactivate").click();
  await expect(button(page, /Carlos.*Manager$/)).toBeVisible();

  const daily = { templateId: plant.form.id, rule: "daily", hourLocal: 9 };
  const { id } = await manager.post("/schedules", daily);
  await page.goto(`reminders/edit?id=${id}`);
  await page.getByRole("radio", { name: /week/i }).click();
  await manager.patch(`/schedules/${id}`, { active: false });
  await save();
  await expect
    .poll(async () => (await manager.get("/schedules")).items)
    .toMatchObject([{ rule: "weekly", weekday: 5, active: false }]);

  await page.goto("response-times");
  await pick(page, "3 Moderate", "4 hours");
  await manager.put("/response-times", { hours: { 5: 1 } });
  await save();
  await expect
    .poll(async () => (await manager.get("/response-times")).hours)
    .toMatchObject({ 3: 4, 5: 1 });
});

test("an open form follows a colleague's change and keeps what was typed", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin/organisation");
  await textbox(page, /name/i).fill("Plant Northwest");
  await plant.admin.patch("/org", { name: "Theirs", emergencyPhone: "123" });
  await expect(textbox(page, /number|phone/i)).toHaveValue("123");
  await expect(textbox(page, /name/i)).toHaveValue("Plant Northwest");
});

test("a step pressed again after a lost reply says what was saved", async ({
  page,
  plant,
  signIn,
}) => {
  const { employee, supervisor } = plant;
  const [planned, fixed, rejected] = await Promise.all([1, 2, 3].map(() => plant.report(employee)));
  const titlesOf = async ({ id }) =>
    (await supervisor.get(`/reports/${id}`)).actions.map(({ title }) => title);

  await signIn(supervisor, `reports/${planned.id}`);
  await button(page, "Add action").click();
  await field(page, "What must be done?").fill("Fit a guard");
  await pressAndLoseReply(page, "**/reports/*/actions", button(page, "Assign action"));
  await field(page, "What must be done?").fill("Fit a steel guard");
  await button(page, "Assign action").click();
  await expect(button(page, /Fit a steel guard/)).toBeVisible();
  expect(await titlesOf(planned)).toEqual(["Fit a steel guard"]);

  await page.goto(`reports/${rejected.id}`);
  await button(page, "Reject").click();
  await textbox(page, "Reason").fill("Not ours");
  await pressAndLoseReply(page, "**/status", button(dialog(page), "Reject"));
  await button(dialog(page), "Reject").click();
  await expect(shown(page, "Report rejected")).toBeVisible();

  await page.goto(`reports/${fixed.id}/spot-fix`);
  await field(page, "What was done?").fill("Mopped");
  await pressAndLoseReply(page, "**/spot-fix", button(page, "Record as done"));
  await field(page, "What was done?").fill("Mopped and sanded");
  await button(page, "Record as done").click();
  await expect(shown(page, "Your first try was saved")).toBeVisible();
  await expect(field(page, "What was done?")).toHaveValue("Mopped and sanded");
  expect(await titlesOf(fixed)).toEqual(["Mopped"]);
});

test("a schedule and a password are saved once, and a note alone is not called saved", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.manager, "reminders/edit");
  await pick(page, "Form", "Unsafe condition");
  await pressAndLoseReply(page, "**/schedules", button(page, "Save"));
  await page.getByRole("radio", { name: /day|daily/i }).click();
  await button(page, "Save").click();
  await expect(shown(page, "Saved")).toBeVisible();
  expect((await plant.manager.get("/schedules")).items).toMatchObject([{ rule: "daily" }]);

  await page.goto(`reports/${(await plant.report(plant.employee)).id}`);
  await button(page, "Correct details").click();
  await dialog(page).getByRole("textbox").fill("It is in bay 2");
  await button(page, "Save").click();
  await expect(shown(page, "To leave only a note")).toBeVisible();

  page.on("dialog", (leaving) => leaving.accept());
  await page.goto("settings");
  await button(page, /password/i).click();
  await field(page, "New password").fill("a long enough password");
  await pressAndLoseReply(page, "**/me/password", button(page, "Save"));
  await button(page, "Save").click();
  await expect(shown(page, /Password saved/)).toBeVisible();
});
