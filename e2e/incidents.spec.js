import { button } from "./support/find.js";
import { blockLiveUpdates } from "./support/network.js";
import { printed } from "./support/paper.js";
import { expect, expectAccessible, test } from "./support/test.js";

const NOW = "2026-03-20T20:00:00Z";
test.use({ serverOptions: { at: NOW } });

const row = (page, name) => page.getByRole("button", { name: RegExp(`^${name}`) });
const choose = (page, group, name) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name }).click();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole("textbox", { name: label, exact: true }).fill(value);
  }
}

test("an injury is reported, recorded, investigated, printed and counted", async ({
  page,
  plant,
  signIn,
}) => {
  const form = await plant.admin.post("/templates/starters", { starter: "incident" });
  await page.clock.setFixedTime(NOW);
  await signIn(plant.employee, `report?templateId=${form.id}`);
  await page.getByLabel("What happened?").fill("A packer was cut");
  await choose(page, "Was anyone hurt?", "Yes");
  await choose(page, "When did it happen?", "Today");
  await choose(page, "How serious could it have been?", /^3/);
  await choose(page, "Is anyone in danger right now?", "No");
  await page.getByRole("button", { name: /^Submit/ }).click();
  const inbox = async () => (await plant.manager.get("/reports")).items;
  await expect.poll(inbox).toMatchObject([{ hurt: true }]);

  await signIn(plant.manager, `reports/${(await inbox())[0].id}`);
  await row(page, "Record the event").click();
  await fill(page, { "Days lost": "three", Name: "Pedro <b>Pérez</b>", Injury: "Cut" });
  await button(page, "Save").click();
  await expect(page.getByText(/Enter a number/)).toBeVisible();
  await fill(page, { "Days lost": "3" });
  await button(page, "Save").click();
  await expect(row(page, "Investigate")).toContainText("By 4 Apr 2026 · 15 days left");
  await expect(row(page, "Tell the insurers")).toContainText("By 25 Mar 2026");
  await row(page, "Tell the insurers").click();
  await fill(page, { "Filing number": "A-17" });
  await button(page, "Save as told").click();
  await expect(row(page, "Tell the insurers")).toContainText(
    /Done on 20 Mar 2026\s+Filing number A-17/,
  );

  await row(page, "Investigate").click();
  await fill(page, {
    Team: "Sara, supervisor\nNora, committee",
    "What happened": "The knife slipped.",
    "Unsafe conditions": "Fixed blade\nNo gloves",
    "Work factors": "Bought on price",
  });
  await page.getByRole("switch", { name: /is finished/ }).click();
  await button(page, "Save").click();
  await expect(row(page, "Investigate")).toContainText("Done on 20 Mar 2026");
  await plant.manager.post(`/reports/${(await inbox())[0].id}/actions`, {
    title: "Buy safety cutters",
    ownerId: plant.supervisor.user.id,
    dueDate: "2026-04-01",
  });
  await row(page, "Investigate").click();
  await expect(page.getByText("Buy safety cutters").last()).toBeVisible();
  const paper = await printed(page, "Print the investigation");
  await expect(paper.locator("body")).toContainText(
    /Pedro <b>Pérez<\/b>.*No gloves.*Buy safety cutters/s,
  );
  await expect(paper.getByText("Signature and date")).toHaveCount(2);
  await paper.close();

  await page.goto("analytics");
  await row(page, "Indicators").click();
  await expect(button(page, "Mar 2026: –, 1 accident")).toBeVisible();
  await row(page, "Headcounts").click();
  await fill(page, { "February 2026": "1.200", "March 2026": "420" });
  await button(page, "Save").click();
  await row(page, "Targets").click();
  await fill(page, { Frequency: "0,2", Severity: "1" });
  await button(page, "Save").click();
  await expect(button(page, "Feb 2026: 0")).toBeVisible();
  expect((await plant.manager.get("/headcounts")).items.map(({ workers }) => workers)).toEqual([
    1200, 420,
  ]);
  await expectAccessible(page);
  await button(page, "Mar 2026: 0.24, 1 accident, Missed").click();
  await expect(row(page, "Accident · 20 Mar 2026")).toContainText("3 days lost");
});

test("two people fill in one event, and neither undoes the other", async ({
  page,
  plant,
  signIn,
}) => {
  const { id } = await plant.report(plant.employee, {
    template: await plant.addForm("Injury", "incident"),
  });
  const event = { type: "accident", occurredOn: "2026-03-19" };
  await plant.manager.put(`/reports/${id}/incident`, event);
  await blockLiveUpdates(page);
  await signIn(plant.supervisor, `reports/${id}/event`);
  await fill(page, { "Days lost": "3", Injury: "Cut" });
  const injured = { agent: "Sealer" };
  await plant.manager.put(`/reports/${id}/incident`, { ...event, serious: true, injured });
  await button(page, "Save").click();
  await row(page, "Investigate").click();
  expect((await plant.manager.get(`/reports/${id}`)).incident).toMatchObject({
    lostDays: 3,
    serious: true,
    injured: { injury: "Cut", agent: "Sealer" },
  });

  await page.getByRole("switch", { name: /is finished/ }).click();
  await button(page, "Save").click();
  await expect(page.getByText("one cause here or in the next field")).toHaveCount(2);
});

test("an earlier incident form is offered the new questions, and closing asks about the investigation", async ({
  page,
  plant,
  signIn,
}) => {
  const { admin, employee } = plant;
  const form = await admin.post("/templates/starters", { starter: "incident" });
  await admin.put(`/templates/${form.id}`, { ...form, questions: form.questions.slice(0, 1) });
  const { id } = await plant.report(employee, {
    template: await plant.addForm("Spill", "incident"),
  });
  await admin.post(`/reports/${id}/spot-fix`, { title: "Wiped up" });
  await page.clock.setFixedTime(NOW);
  await signIn(admin, "admin/forms");
  await button(page, "Use the new questions").click();
  await expect(page.getByText("3 questions")).toBeVisible();
  await expect(button(page, "Use the new questions")).toBeHidden();

  await page.goto(`reports/${id}`);
  await row(page, "Close").click();
  await expect(page.getByText("Close without an investigation?")).toBeVisible();
  await button(page, "Close anyway").click();
  await expect(page.getByRole("radiogroup")).toBeVisible();
});
