import { parse } from "csv-parse/sync";
import { publicDataMissing, readPublicData } from "../checks/support/public-data.js";
import { button, fillPlantForm, shown } from "./support/reporting.js";
import { expect, test } from "./support/test.js";

test.skip(Boolean(publicDataMissing), publicDataMissing);

/** Posts every complaint as an employee of its region, and gives the accepted rows. */
async function sendAll(plant, rows, regions) {
  const accepted = [];
  for (const row of rows) {
    const { employee, area } = regions.get(row.region);
    const { status, body } = await employee.send(
      "POST",
      "/reports",
      plant.submission({ text: row.text }),
    );
    if ([...row.text.trim()].length > 2000) {
      const fields = { [plant.form.questions[0].id]: "Use at most 2000 characters" };
      expect([status, body.error.fields]).toEqual([422, fields]);
      continue;
    }
    const stored = await employee.get(`/reports/${body.id}`);
    expect([status, stored.areaId, stored.answers[0].value]).toEqual([
      201,
      area.id,
      row.text.trim(),
    ]);
    accepted.push(row);
  }
  return accepted;
}

test("OSHA's complaints arrive as written and are counted, and one goes from offline to resolved", async ({
  page,
  context,
  plant,
  signIn,
  pageFor,
}) => {
  const rows = parse(readPublicData("osha-complaints.csv"), { columns: true });
  const regions = new Map();
  for (const name of new Set(rows.map(({ region }) => region))) {
    const area = await plant.admin.post("/areas", { name });
    regions.set(name, {
      area,
      employee: await plant.invite(`worker${regions.size}`, "employee", [area]),
    });
  }
  const accepted = await sendAll(plant, rows, regions);
  expect([rows.length, accepted.length]).toEqual([524, 514]);

  const counts = [...regions.keys()].map((name) => [
    name,
    accepted.filter(({ region }) => region === name).length,
  ]);
  const { total, byArea } = await plant.manager.get("/analytics");
  expect(total).toBe(514);
  expect(
    byArea
      .filter(({ count }) => count > 0)
      .map(({ name, count }) => [name, count])
      .sort(),
  ).toEqual(counts.sort());

  const { text, region } = accepted.find((row) => row.text.trim().includes("\n"));
  const typed = text.replaceAll("\r", "");
  const { employee, area } = regions.get(region);
  await signIn(employee, `report?templateId=${plant.form.id}`);
  await expect(page.getByRole("textbox")).toBeVisible();
  await context.setOffline(true);
  await fillPlantForm(page, typed);
  await button(page, "Submit").click();
  await expect(shown(page, "Will send when online")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole("heading", { name: "Report #515" })).toBeVisible();

  const supervisor = await plant.invite("regional", "supervisor", [area]);
  const inbox = await pageFor(supervisor, "inbox");
  await button(inbox, /#515/).click();
  await button(inbox, "Start review").click();
  await button(inbox, "Add action").first().click();
  await inbox.getByRole("textbox", { name: "What must be done?" }).fill("Supply face shields");
  await button(inbox, "Assign action").click();
  await button(inbox, /Supply face shields/).click();
  await button(inbox, "Mark done").click();

  await expect(shown(page, /^Resolved$/).first()).toBeVisible();
  const [{ id }] = (await employee.get("/reports?mine=true")).items;
  const report = await employee.get(`/reports/${id}`);
  expect(report.answers[0].value).toBe(typed.trim());
  expect(report.events.map(({ to }) => to)).toEqual([
    "submitted",
    "in_review",
    "action_planned",
    "resolved",
  ]);
});
