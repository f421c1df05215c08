import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, toIso } from "../../src/time.js";
import { movesOf, startPlant } from "./support.js";

/*
 * Random people give random commands through the API, and a model written from the specification,
 * sharing no code with the server, says what each must come to.
 */

const AREA_OF = { supervisor: "warehouse", otherSupervisor: "workshop" };
const PEOPLE = ["employee", "colleague", "supervisor", "otherSupervisor", "manager"];
const STATUSES = "draft submitted in_review action_planned resolved closed rejected".split(" ");

const handles = (name, model) => name === "manager" || AREA_OF[name] === model.area;
const sees = (name, model) => name === model.author || handles(name, model);
const isOpen = (model) => ["submitted", "in_review", "action_planned"].includes(model.status);

function moveTo(model, status, now) {
  model.moves.push(`${model.status}>${status}`);
  model.status = status;
  if (status === "resolved") model.resolvedAt = now;
}

function mayMove(model, name, { to, note }, now) {
  const explained = Boolean(note?.trim());
  const move = `${model.status}>${to}`;
  if (move === "resolved>in_review") {
    return name === model.author && explained && now - model.resolvedAt <= 14 * DAY;
  }
  if (move === "submitted>rejected") return handles(name, model) && explained;
  return handles(name, model) && ["submitted>in_review", "resolved>closed"].includes(move);
}

/** Each gives the request, whether it must succeed, and what then happens to the model. */
const COMMANDS = {
  move: ({ model, name, command, now }) => ({
    request: ["POST", `/reports/${model.id}/status`, { to: command.to, note: command.note }],
    allowed: mayMove(model, name, command, now),
    apply() {
      if (model.status === "resolved" && command.to === "in_review") {
        Object.assign(model, { resolvedAt: null, round: model.round + 1 });
      }
      moveTo(model, command.to, now);
    },
  }),

  addAction: ({ model, name, plant }) => ({
    request: [
      "POST",
      `/reports/${model.id}/actions`,
      { title: "Fix it", ownerId: plant.colleague.user.id, dueDate: "2027-03-05" },
    ],
    allowed: handles(name, model) && isOpen(model),
    apply({ id }) {
      model.actions.push({ id, status: "open", round: model.round });
      if (model.status === "submitted") moveTo(model, "in_review");
      if (model.status === "in_review") moveTo(model, "action_planned");
    },
  }),

  endAction({ model, name, command: { ending, pick }, now, step }) {
    const open = model.actions.filter(({ status }) => status === "open");
    const choices = open.length > 0 ? open : model.actions;
    const action = choices[pick % choices.length];
    if (!action) return null;
    const mayEnd = handles(name, model) || (name === "colleague" && ending === "done");
    return {
      request: ["PATCH", `/actions/${action.id}`, { status: ending, doneNote: `Step ${step}` }],
      allowed: mayEnd && action.status === "open",
      visible: name === "colleague",
      apply() {
        action.status = ending;
        const round = model.actions.filter((each) => each.round === model.round);
        const has = (status) => round.some((each) => each.status === status);
        if (has("done") && !has("open")) moveTo(model, "resolved", now);
      },
    };
  },

  reroute: ({ model, name, command: { area }, plant }) => ({
    request: ["PATCH", `/reports/${model.id}`, { areaId: plant[area].id }],
    allowed: handles(name, model) && (isOpen(model) || model.status === "resolved"),
    apply: () => (model.area = area),
  }),

  comment: ({ model, name }) => ({
    request: ["POST", `/reports/${model.id}/comments`, { text: "Any news?" }],
    allowed: sees(name, model),
    apply: () => model.comments++,
  }),
};

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, times]) => Array(times).fill(value)));
const area = fc.constantFrom("warehouse", "workshop");

// Left to chance, the one move that needs the right person at the right time would be rare.
const DISPUTE = { kind: "move", who: "author", to: "in_review" };

const story = fc.record({
  author: fc.constantFrom("employee", "supervisor"),
  area,
  commands: fc.array(
    fc.record({
      kind: weighted({ move: 4, dispute: 4, addAction: 4, endAction: 8, reroute: 1, comment: 1 }),
      who: weighted({
        author: 2,
        manager: 7,
        ...Object.fromEntries(PEOPLE.slice(0, 4).map((name) => [name, 1])),
      }),
      to: fc.constantFrom(...STATUSES, "in_review", "in_review", "in_review"),
      note: fc.constantFrom("Because", "Because", " ", undefined),
      ending: weighted({ done: 3, cancelled: 1 }),
      pick: fc.nat(5),
      area,
      days: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 14, 15),
      witness: fc.constantFrom(...PEOPLE),
    }),
    { minLength: 25, maxLength: 25 },
  ),
});

async function compare(plant, model, name) {
  const { status, body } = await plant[name].send("GET", `/reports/${model.id}`);
  assert.equal(status, sees(name, model) ? 200 : 404, `what ${name} sees`);
  if (status === 404) return;
  assert.deepEqual(
    [body.status, movesOf(body), body.resolvedAt, body.round, body.comments.length],
    [model.status, model.moves, toIso(model.resolvedAt), model.round, model.comments],
  );
  assert.deepEqual(
    body.actions.map((action) => action.status),
    model.actions.map((action) => action.status),
  );
  const now = plant.server.clock.now();
  const offered = (to) => mayMove(model, name, { to, note: "Because" }, now);
  assert.deepEqual(
    [["review", "dispute"], ["reject"], ["close"]].map((steps) =>
      steps.some((step) => body.steps.includes(step)),
    ),
    ["in_review", "rejected", "closed"].map(offered),
  );
}

async function play(plant, { author, area, commands }) {
  const { id } = await plant.report(plant[author], { area: plant[area] });
  const model = { id, author, area, status: "submitted", moves: ["draft>submitted"] };
  Object.assign(model, { resolvedAt: null, round: 1, actions: [], comments: 0 });
  for (const [step, drawn] of commands.entries()) {
    const command = drawn.kind === "dispute" ? { ...drawn, ...DISPUTE } : drawn;
    const now = plant.server.clock.advance(command.days * DAY);
    const name = command.who === "author" ? author : command.who;
    const planned = COMMANDS[command.kind]({ model, name, command, now, plant, step });
    if (!planned) continue;
    const { status, body } = await plant[name].send(...planned.request);
    const refusals = planned.visible || sees(name, model) ? [403, 409, 422] : [404];
    assert.ok(
      (planned.allowed ? [200, 201] : refusals).includes(status),
      `step ${step}: ${status}`,
    );
    if (planned.allowed) planned.apply(body);
    await compare(plant, model, command.witness);
  }
  await compare(plant, model, "manager");
  return model;
}

test("random commands by random roles make the specification's moves and no others", async (t) => {
  const plant = await startPlant(t);
  const models = [];
  await fc.assert(
    fc.asyncProperty(story, async (drawn) => void models.push(await play(plant, drawn))),
    { seed: 45, numRuns: 30, endOnFailure: true },
  );
  const made = new Set(models.flatMap(({ moves }) => moves));
  assert.equal(made.size, 7, `every move was reached: ${[...made]}`);
  assert.ok(
    models.some(({ round, resolvedAt }) => round > 1 && resolvedAt),
    "a second round was resolved",
  );

  for (const name of PEOPLE) {
    const visible = models.filter((model) => sees(name, model));
    const { items } = await plant[name].get("/reports?limit=100");
    const line = ({ id, status }) => `${id} ${status}`;
    assert.deepEqual(items.map(line).sort(), visible.map(line).sort(), name);
    for (const [status, count] of Object.entries(await plant[name].get("/reports/counts"))) {
      assert.equal(count, visible.filter((model) => model.status === status).length);
    }
  }
});
