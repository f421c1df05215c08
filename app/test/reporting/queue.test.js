import fc from "fast-check";
import { createDraftWriter, deleteDraft } from "../../src/features/queue/lib/draftWriter";
import { retried } from "../../src/features/queue/lib/records";
import { interceptRequests, signInAs } from "../support/app";
import { startServer } from "../support/server";
import { createPhone, NETWORK } from "./phone";

let server, plant, phone, app, requests;

function setNetwork(handler) {
  requests = 0;
  interceptRequests((config, pass) => {
    requests++;
    return handler(config, pass);
  });
}

async function onServer(query = "") {
  const reports = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await plant.employee.get(`/reports?mine=true&limit=100&cursor=${cursor}${query}`);
    reports.push(...page.items);
    cursor = page.nextCursor;
  }
  return reports;
}
const summaries = async () => (await onServer()).map(({ summary }) => summary).sort();
const photoWidths = async ({ id }) =>
  (await plant.employee.get(`/reports/${id}`)).photos.map(({ width }) => width).sort();

async function tickTimes(count) {
  for (let tick = 0; tick < count; tick++) await app.tick();
}
const retryAll = () =>
  Promise.all(app.records().map(({ clientId }) => app.outbox.change(clientId, retried)));

beforeEach(async () => {
  server = await startServer({ rateLimit: false });
  plant = await server.createPlant();
  await signInAs(server, plant.employee);
  phone = createPhone(plant.form);
  app = phone.start();
});

test("under kills, lost replies, outages and a second tab, everything arrives exactly once", async () => {
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.record({ submit: fc.nat(2) }) },
    { weight: 3, arbitrary: fc.constant({ tick: true }) },
    fc.record({ killAfter: fc.nat(12) }),
    fc.record({ diskFailsAfter: fc.nat(12) }),
    fc.constant({ retry: true }),
  );
  const weather = fc.array(fc.constantFrom(...Object.keys(NETWORK)), {
    maxLength: 30,
    size: "max",
  });
  const steps = fc.array(step, { minLength: 6, maxLength: 20, size: "max" });
  let run = 0;

  const play = async (script, faults, twoTabs) => {
    const mark = `run${++run}x`;
    const [accepted, waiting] = [{}, [...faults]];
    phone = createPhone(plant.form);
    app = phone.start();
    const tab = phone.start();
    setNetwork((config, pass) => NETWORK[waiting.shift() ?? "fine"](config, pass));
    const disturbAfter = (uses, effect) => {
      phone.disturb = () => uses-- === 0 && effect();
    };

    for (const [index, { submit, tick, killAfter, diskFailsAfter, retry }] of script.entries()) {
      const text = `${mark} ${index}`;
      // A report counts once the user has seen it accepted. Otherwise the form is still open.
      if (submit >= 0)
        await app.submit(text, submit).then(
          () => (accepted[text] = submit),
          () => {},
        );
      if (tick) await Promise.all([app.tick(), twoTabs && tab.tick()]);
      if (retry) await retryAll().catch(() => {});
      if (diskFailsAfter >= 0) {
        disturbAfter(diskFailsAfter, () => {
          throw new Error("Disk error");
        });
      }
      if (killAfter >= 0) {
        disturbAfter(killAfter, () => {
          app.kill();
          app = phone.start();
        });
      }
    }

    phone.disturb = () => {};
    setNetwork(NETWORK.fine);
    app = phone.start();
    await app.outbox.load();
    await retryAll();
    await app.tick();
    const arrived = await Promise.all(
      (await onServer(`&q=${mark}`)).map(async (each) => [each.summary, await photoWidths(each)]),
    );
    const expected = Object.entries(accepted).map(([text, count]) => [
      text,
      [1, 2].slice(0, count),
    ]);
    expect(arrived.sort()).toEqual(expected.sort());
    expect([...phone.values]).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(steps, weather, fc.boolean(), play), { seed: 45, numRuns: 40 });
});

test("killed in mid-send, the app leaves exactly one report", async () => {
  await app.submit("Oil", 1);
  setNetwork((config, pass) => pass().finally(app.kill));
  await app.tick();
  expect(phone.values.size).toBe(1);

  setNetwork(NETWORK.fine);
  await phone.start().tick();
  expect(await Promise.all((await onServer()).map(photoWidths))).toEqual([[1]]);
  expect(phone.values.size + phone.pictures.size).toBe(0);
});

test("500 queued reports survive a 2 MB limit and reads that fail", async () => {
  const texts = Array.from({ length: 500 }, (_, index) => `${index} ${"🦺".repeat(1990)}`);
  for (const text of texts) await app.submit(text);
  const before = new Map(phone.values);
  expect([...before.values()].join("").length).toBeGreaterThan(2 * 1024 * 1024);

  for (const broken of ["getAllKeys", "getItem"]) {
    phone.disturb = (name) => {
      if (name === broken) throw new Error("Cannot read");
    };
    app = phone.start();
    await app.tick();
    expect(app.outbox.getState()).toMatchObject({ unreadable: true, records: [] });
    expect(phone.values).toEqual(before);
  }

  phone.disturb = () => {};
  phone.values.set("me:report:damaged", '{"clientId":');
  await app.tick();
  expect(new Set(await summaries()).size).toBe(500);
  expect([...phone.values.keys()]).toEqual(["me:report:damaged"]);
});

test("a draft and a queued report arrive under their own version of a retired form", async () => {
  const { form, admin } = plant;
  await app.submit("Queued");
  await createDraftWriter(app.outbox).save(phone.draft("Draft"));
  const questions = [{ kind: "yes_no", label: "Something else?", required: true }];
  await admin.put(`/templates/${form.id}`, { title: "New", category: "general", questions });
  await admin.delete(`/templates/${form.id}`);

  app = phone.start();
  await app.tick();
  const [draft] = app.records();
  await createDraftWriter(app.outbox, draft).submit(draft);
  await app.tick();
  expect(await onServer()).toMatchObject([
    { summary: "Draft", templateVersion: 1 },
    { summary: "Queued", templateVersion: 1 },
  ]);
});

test("a captive portal, an outage and a 429 use up no try", async () => {
  await app.submit("Oil");
  for (const name of ["portal", "offline", "tooFast"]) {
    setNetwork(NETWORK[name]);
    await tickTimes(7);
    expect([requests, app.records()]).toMatchObject([7, [{ syncState: "pending", tries: 0 }]]);
  }

  setNetwork(NETWORK.fine);
  app.lanes.reports.hurry();
  expect([await app.lanes.reports.run(), requests]).toEqual([90_000, 0]);
  await app.tick();
  expect(await summaries()).toEqual(["Oil"]);
});

test("neither a stalled photo nor a report that keeps failing holds up the next report", async () => {
  let release;
  const stalled = new Promise((resolve) => (release = resolve));
  setNetwork((config, pass) => {
    if (config.method === "put") return stalled.then(pass);
    return config.data.includes("Cursed") ? NETWORK.serverError() : pass();
  });
  await app.submit("With a photo", 1);
  await app.submit("Cursed");
  await app.lanes.reports.run();
  const uploading = app.lanes.photos.run();

  await app.submit("Next");
  app.lanes.reports.hurry();
  await app.lanes.reports.run();
  expect(await summaries()).toEqual(["Next", "With a photo"]);
  release();
  await uploading;
});

test("the time is sound when the phone's clock is wrong, or corrected meanwhile", async () => {
  const doNotFake = ["setTimeout", "clearTimeout", "setImmediate", "nextTick", "queueMicrotask"];
  const clocks = {
    "says 1970": ["1970-01-01T00:00Z", "1970-01-01T02:00Z"],
    "says another year": ["2041-05-05T10:00Z", "2041-05-05T12:00Z"],
    "is put forward": ["1970-01-01T00:00Z", "2030-05-05T12:00Z"],
    "is put back": ["2041-05-05T10:00Z", "2030-05-05T12:00Z"],
  };
  jest.useFakeTimers({ doNotFake });
  try {
    for (const [name, [pressed, sent]] of Object.entries(clocks)) {
      jest.setSystemTime(new Date(pressed));
      await app.submit(name);
      jest.setSystemTime(new Date(sent));
      await app.tick();
    }
  } finally {
    jest.useRealTimers();
  }
  const hoursWaited = (await onServer()).map(({ summary, submittedAt, receivedAt }) => [
    summary,
    (Date.parse(receivedAt) - Date.parse(submittedAt)) / 3_600_000,
  ]);
  expect(Object.fromEntries(hoursWaited)).toEqual({
    "says 1970": 2,
    "says another year": 2,
    "is put forward": 0,
    "is put back": 0,
  });
});

describe("one draft open in two tabs", () => {
  let draft, first, second;
  beforeEach(async () => {
    await createDraftWriter(app.outbox).save(phone.draft("Shared", 1));
    [draft] = app.records();
    [first, second] = [0, 1].map(() => createDraftWriter(app.outbox, draft));
  });

  test("is one report when both submit it, and cannot be deleted once queued", async () => {
    await first.submit(draft);
    await deleteDraft(app.outbox, draft.clientId);
    await app.tick();
    expect(await summaries()).toEqual(["Shared"]);
    await second.submit(draft);
    await app.tick();
    expect(await summaries()).toEqual(["Shared"]);
    expect(app.records()).toEqual([]);
  });

  test("keeps what each typed, and its photo, without changing the queued one", async () => {
    await first.submit(draft);
    const edited = { ...draft, content: phone.draft("Edited").content };
    await second.save(edited);
    await app.tick();
    await second.submit(edited);
    await app.tick();
    expect(await summaries()).toEqual(["Edited", "Shared"]);
    expect(await Promise.all((await onServer()).map(photoWidths))).toEqual([[1], [1]]);
  });
});
