import { retried } from "../../src/features/queue/lib/records";
import { interceptRequests, signInAs } from "../support/app";
import { startServer } from "../support/server";
import { createPhone, NETWORK } from "./phone";

let plant, phone, app, requests;

function setNetwork(handler) {
  requests = 0;
  interceptRequests((config, pass) => {
    requests++;
    return handler(config, pass);
  });
}
const onlyPhotos = (handler) => (config, pass) =>
  config.method === "put" ? handler(config, pass) : pass();

async function tickTimes(count) {
  for (let tick = 0; tick < count; tick++) await app.tick();
}
const retryAll = () =>
  Promise.all(app.records().map(({ clientId }) => app.outbox.change(clientId, retried)));
const leftOnPhone = () => phone.values.size + phone.pictures.size;

beforeEach(async () => {
  const server = await startServer({ rateLimit: false });
  plant = await server.createPlant();
  await signInAs(server, plant.employee);
  phone = createPhone(plant.form);
  app = phone.start();
});

test("a refused report or photo is tried once, and again only on Retry", async () => {
  await app.submit("Oil", 1);
  setNetwork(NETWORK.refused);
  await tickTimes(7);
  app = phone.start();
  await app.tick();
  expect([requests, app.records()]).toMatchObject([1, [{ syncState: "failed" }]]);

  await retryAll();
  setNetwork(onlyPhotos(NETWORK.refused));
  await tickTimes(7);
  expect([requests, phone.pictures.size]).toEqual([2, 1]);

  await retryAll();
  setNetwork(NETWORK.fine);
  await app.tick();
  expect(leftOnPhone()).toBe(0);
});

describe.each(["timeout", "serverError"])("after a %s five times", (fault) => {
  const occasions = {
    "half a minute later": () => app.tick(30_000),
    "at the next start": () => phone.start().tick(0),
    "when the server is back": () => {
      app.lanes.endRests();
      return app.tick(0);
    },
  };

  test.each(Object.keys(occasions))("a report and a photo go unasked %s", async (occasion) => {
    await app.submit("Oil", 1);
    setNetwork(NETWORK[fault]);
    await tickTimes(4);
    expect(app.records()).toMatchObject([{ syncState: "pending" }]);
    await app.tick();
    await app.tick(29_000);
    expect([requests, app.records()]).toMatchObject([5, [{ syncState: "failed" }]]);
    setNetwork(NETWORK.fine);
    await occasions[occasion]();
    expect(leftOnPhone()).toBe(0);

    app = phone.start();
    await app.submit("Smoke", 1);
    setNetwork(onlyPhotos(NETWORK[fault]));
    await tickTimes(5);
    expect(app.records()).toMatchObject([{ photos: [{ tries: 5, failure: {} }] }]);
    setNetwork(NETWORK.fine);
    await occasions[occasion]();
    expect(leftOnPhone()).toBe(0);
  });
});

test("a report that keeps failing is tried ever more rarely, unless someone is in danger", async () => {
  const danger = { id: "danger", kind: "yes_no", meaning: "danger_now", options: [] };
  const triesInAnHour = async (template, values) => {
    phone = createPhone(template);
    app = phone.start();
    const { content, photos } = phone.draft("Oil");
    Object.assign(content.values, values);
    const record = { clientId: "one", syncState: "pending", revision: 1, content, photos };
    await app.outbox.change("one", () => record);
    setNetwork(NETWORK.serverError);
    await tickTimes(5);
    requests = 0;
    for (let tick = 0; tick < 120; tick++) await app.tick(30_000);
    return requests;
  };
  const form = { ...plant.form, questions: [...plant.form.questions, danger] };
  expect(await triesInAnHour(form, { danger: false })).toBe(7);
  expect(await triesInAnHour(form, { danger: true })).toBe(120);
});

test("a photo whose upload always breaks off does not hold up the others", async () => {
  await app.submit("Oil", 2);
  const [broken] = phone.pictures.keys();
  setNetwork((config, pass) => (config.url.includes(broken) ? NETWORK.offline() : pass()));
  await tickTimes(2);
  expect([...phone.pictures.keys()]).toEqual([broken]);
});

test("a try that changes nothing gives the screens nothing to redraw", async () => {
  await app.submit("Oil");
  await app.outbox.load();
  const before = app.outbox.getState();
  setNetwork(NETWORK.offline);
  await app.tick();
  expect(requests).toBe(1);
  expect(app.outbox.getState()).toBe(before);
});
