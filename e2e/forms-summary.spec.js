import { randomUUID } from "node:crypto";
import { shown } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

const LONG = `Bare wires at the wash bay. ${"They hang lower every day. ".repeat(8)}The end.`;

/** For each starter: answers by meaning (or kind), and the facts that its summary should list. */
const KINDS = {
  unsafe_condition: {
    answers: { summary: LONG, severity: 4, danger_now: false, spot: "Door 2" },
    facts: ["Exact spotDoor 2"],
  },
  hazard: {
    answers: {
      summary: LONG,
      hazard_class: "Electricity",
      exposure: "All the time",
      consequence: "Death",
      danger_now: false,
    },
    facts: ["Hazard classElectricity", "Worst likely harmDeath", "ExposureAll the time"],
  },
  training_need: {
    answers: { topic: "First aid", urgency: "This month", audience: "My team" },
    facts: ["How soonThis month", "For whomMy team"],
  },
};

function send(author, form, valueOf) {
  return author.post("/reports", {
    clientId: randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    answers: form.questions.map((asked) => ({
      questionId: asked.id,
      value: valueOf(asked) ?? null,
    })),
  });
}

test("each kind has its own summary, however its questions are reworded", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.manager);
  for (const [starter, { answers, facts }] of Object.entries(KINDS)) {
    const added = await plant.admin.post("/templates/starters", { starter });
    const questions = added.questions.map((asked) => ({ ...asked, label: `Line ${asked.order}` }));
    const form = await plant.admin.put(`/templates/${added.id}`, { ...added, questions });
    const { id } = await send(
      plant.employee,
      form,
      ({ meaning, kind }) => answers[meaning ?? kind],
    );
    await page.goto(`reports/${id}`);
    const listed = page.getByRole("list", { name: "Key facts" }).getByRole("listitem");
    await expect(listed).toContainText(facts);
    await expect(shown(page, answers.summary ?? answers.topic).first()).toBeVisible();
    await expectAccessible(page);
  }
});

test("a home-made form with no meanings shows every answer in words", async ({
  page,
  plant,
  signIn,
}) => {
  const form = await plant.admin.post("/templates", {
    title: "Canteen round",
    category: "hazard",
    questions: [
      { kind: "yes_no", label: "Is it clean?" },
      { kind: "area", label: "Where?" },
      { kind: "text", label: "Anything else?" },
    ],
  });
  const values = [false, plant.warehouse.id];
  const { id } = await send(plant.employee, form, ({ order }) => values[order]);
  await plant.manager.patch(`/reports/${id}`, { areaId: plant.workshop.id });
  await signIn(plant.manager, `reports/${id}`);
  await expect(page.getByText("Is it clean?").locator("..")).toHaveText("Is it clean?No");
  await expect(page.getByText("Where?").locator("..")).toHaveText("Where?Warehouse");
  await expect(page.getByText("Left blank: Anything else?")).toBeVisible();
});
