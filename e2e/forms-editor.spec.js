import { addStarter } from "./support/reporting.js";
import { expect, expectAccessible, test } from "./support/test.js";

const button = (scope, name) => scope.getByRole("button", { name, exact: true });
const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });
const card = (page, number) => page.getByRole("group", { name: `Question ${number}`, exact: true });
const editorOf = ({ id }) => `admin/forms/edit?id=${id}`;
const savedForm = async ({ admin }) => (await admin.get("/templates")).items.at(-1);

async function choose(page, label, option) {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByRole("dialog").getByRole("radio", { name: option }).click();
}

async function addQuestion(page, label, kind) {
  await button(page, "Add question").click();
  await expect(field(page, "Question")).toBeFocused();
  await page.keyboard.type(label);
  if (kind) await choose(page, "Type of answer", kind);
}

async function save(page) {
  await button(page, "Save form").click();
  await expect(page.getByText("Form saved")).toBeVisible();
}

async function saveButLoseReply(page) {
  await page.route("**/templates{,/*}", (route) =>
    route.request().method() === "GET" ? route.continue() : route.fetch().then(() => route.abort()),
  );
  await button(page, "Save form").click();
  await expect(page.getByText("This needs a connection. Connect and try again.")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
}

test("acceptance 2: a form built from scratch demands its required severity", async ({
  page,
  plant,
  signIn,
  pageFor,
}) => {
  await plant.admin.delete(`/templates/${plant.form.id}`);
  await signIn(plant.admin, "admin/forms");
  await button(page, "New form").click();
  await button(page, "Save form").click();
  await expect(page.getByText("Add at least one question.")).toBeVisible();
  await expect(field(page, "Title")).toBeFocused();
  await field(page, "Title").fill("Unsafe condition");
  await addQuestion(page, "How bad is it?", "Severity 1–5");
  await page.getByRole("switch", { name: "Required" }).click();
  await addQuestion(page, "What is wrong?");
  await button(page, "Move question 2 up").click();
  await expectAccessible(page);
  await saveButLoseReply(page);
  await save(page);
  await expect(page.getByRole("button", { name: /Unsafe condition.*2 questions/ })).toHaveCount(1);

  const form = await savedForm(plant);
  expect(form.questions.map(({ kind }) => kind)).toEqual(["text", "severity"]);
  const phone = await pageFor(plant.employee, `report?templateId=${form.id}`);
  await field(phone, "What is wrong?").fill("A loose rail");
  await button(phone, "Submit").click();
  await expect(phone.getByText("Choose a severity from 1 to 5")).toBeVisible();
  expect((await plant.manager.get("/reports")).items).toEqual([]);
});

test("a problem too far down a question to be seen is named beside Save", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin/forms/edit");
  await field(page, "Title").fill("Ladder check");
  await addQuestion(page, "Is it sound?", "Yes or no");
  await addQuestion(page, "What is wrong?");
  await choose(page, "When to ask", "After: Is it sound?");
  await button(page, "Save form").click();
  await expect(page.getByText("Question 2: Choose the answers that show")).toBeInViewport();
  await page.getByRole("checkbox", { name: "No" }).click();
  await save(page);
});

test("options, a meaning and a follow-up can be built and tried in the preview", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, "admin/forms/edit");
  await field(page, "Title").fill("Course request");
  await addQuestion(page, "When?", "One choice");
  await choose(page, "Meaning", "How soon");
  await expect(field(page, "Option 1")).toHaveValue("Before I do the task");
  await button(page, "Add option").click();
  await page.keyboard.type("this month");
  await addQuestion(page, "Which task?");
  await choose(page, "When to ask", "After: When?");
  await expect(button(page, "Move question 2 up")).toBeDisabled();

  await button(page, "Save form").click();
  await expect(card(page, 1).getByText("This option is already on the list")).toBeVisible();
  await button(page, "More for option 4").click();
  await expectAccessible(page);
  await button(page, "Remove option 4").click();
  await card(page, 2).getByText("Needs fixing").click();
  await page.getByRole("checkbox", { name: "Before I do the task" }).click();

  await page.getByRole("tab", { name: "Preview" }).click();
  await expect(field(page, "Which task?")).toBeHidden();
  await page.getByRole("radio", { name: "Before I do the task" }).click();
  await expect(field(page, "Which task?")).toBeVisible();
  await expectAccessible(page);
  await save(page);
  const [when] = (await savedForm(plant)).questions;
  expect(when.optionCodes).toEqual(["before_task", "this_month", "when_possible"]);
});

test("rewording an option of a starter keeps its code and its follow-up", async ({
  page,
  plant,
  signIn,
}) => {
  const before = await addStarter(plant, "hazard");
  await signIn(plant.admin, editorOf(before));
  await card(page, 4).getByText("What is the worst").click();
  await field(page, "Option 1").fill("Someone could die, or never be able to work again");
  const hidden = (box) => box.scrollWidth - box.clientWidth + box.scrollHeight - box.clientHeight;
  expect(await field(page, "Option 1").evaluate(hidden)).toBe(0);
  await field(page, "Option 1").fill("Someone\ndies");
  await button(page, "More for option 1").click();
  await button(page, "Move option 1 down").click();
  await save(page);
  const { questions } = await savedForm(plant);
  expect(questions.map(({ id }) => id)).toEqual(before.questions.map(({ id }) => id));
  expect([questions[3].options[1], questions[3].optionCodes[1]]).toEqual(["Someone dies", "death"]);
  expect(questions[4].showIf.values).toEqual(["Permanent harm", "Someone dies"]);
});

test("a past report keeps its questions as they were asked", async ({ page, plant, signIn }) => {
  const report = await plant.report(plant.employee, { danger: false });
  await signIn(plant.admin, editorOf(plant.form));
  await card(page, 1).getByText("What did you see?").click();
  await field(page, "Question").fill("Describe it");
  await card(page, 4).getByText("Is anyone in danger now?").click();
  await button(page, "Remove").click();
  await button(page.getByRole("dialog"), "Remove").click();
  await save(page);
  expect((await savedForm(plant)).questions).toHaveLength(3);

  await page.goto(`reports/${report.id}`);
  await expect(page.getByText("What did you see?")).toBeVisible();
  await expect(page.getByText("Is anyone in danger now?")).toBeVisible();
  await expect(page.getByText("Describe it")).toBeHidden();
});

test("typed changes survive a lost reply, and leaving or reloading asks first", async ({
  page,
  plant,
  signIn,
}) => {
  await signIn(plant.admin, editorOf(plant.form));
  await field(page, "Title").fill("Floor round");
  await saveButLoseReply(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  const warning = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();

  await expect(page.getByText("Saving makes version 3")).toBeVisible();
  await expect(page.getByText("Someone else saved this form")).toBeHidden();
  await save(page);
  expect(await savedForm(plant)).toMatchObject({ title: "Floor round", version: 2 });
});

for (const [choice, title] of [
  ["Save mine", "Mine"],
  ["Use theirs", "Theirs"],
]) {
  test(`another admin's edit is shown before it is replaced: ${choice}`, async ({
    page,
    plant,
    signIn,
  }) => {
    await signIn(plant.admin, editorOf(plant.form));
    await field(page, "Title").fill("Mine");
    await plant.admin.put(`/templates/${plant.form.id}`, { ...plant.form, title: "Theirs" });
    await button(page, "Save form").click();
    const sheet = page.getByRole("dialog", { name: "Someone else saved this form" });
    await expect(sheet.getByText("Theirs", { exact: true })).toBeVisible();
    expect((await savedForm(plant)).title).toBe("Theirs");
    await expectAccessible(page);
    await button(sheet, choice).click();
    if (title === "Theirs") await expect(field(page, "Title")).toHaveValue(title);
    await expect.poll(async () => (await savedForm(plant)).title).toBe(title);
  });
}

test("a starter takes one tap in either language; a form is retired and restored", async ({
  page,
  plant,
  signIn,
}) => {
  const offered = async () =>
    (await plant.employee.get("/templates")).items.map(({ title }) => title);
  await signIn(plant.admin, "admin/forms");
  await button(page, "Add Hazard").click();
  await expect(button(page, "Add Hazard")).toBeHidden();
  await page.getByRole("radio", { name: "In Spanish" }).click();
  await button(page, "Add Incidente").click();
  await expect.poll(offered).toEqual(["Unsafe condition", "Hazard", "Incidente"]);

  await page.getByRole("button", { name: /Hazard.*11 questions/ }).click();
  await button(page, "Retire form").click();
  await button(page, "Retire").click();
  await expect(button(page, "Restore Hazard")).toBeVisible();
  expect(await offered()).not.toContain("Hazard");
  await expectAccessible(page);
  await button(page, "Restore Hazard").click();
  await expect.poll(offered).toContain("Hazard");
});
