import { me } from "@osr/domain/accounts";
import { AxiosError } from "axios";
import { z } from "zod";
import { signOut } from "../../src/features/signIn";
import { api } from "../../src/api/client";
import { currentSession } from "../../src/redux/store";
import { interceptRequests, signInAs } from "../support/app";
import { device } from "../support/device";
import { startServer } from "../support/server";

const JSON_TYPE = { "content-type": "application/json" };
const HTML_TYPE = { "content-type": "text/html" };
const HOUR = 60 * 60 * 1000;
const getMe = () => api.get("/me", me);
const isRefresh = (config) => config.url === "/auth/refresh";

/** A server with real, expiring tokens, and a phone signed in to it. */
async function signedIn() {
  const server = await startServer({ standIn: false, logger: false });
  const plant = await server.createPlant();
  await signInAs(server, plant.employee);
  return { server, plant };
}

test("ten requests that get 401 at once share one refresh", async () => {
  const { server } = await signedIn();
  await server.clock.advance(HOUR);
  const seen = [];
  interceptRequests(async (config, pass) => {
    const reply = await pass();
    seen.push(`${config.url} ${reply.status}`);
    return reply;
  });
  await Promise.all(Array.from({ length: 10 }, getMe));
  const count = (line) => seen.filter((other) => other === line).length;
  expect(["/me 401", "/auth/refresh 200", "/me 200"].map(count)).toEqual([10, 1, 10]);
});

test("a lost refresh reply does not sign the user out", async () => {
  const { server } = await signedIn();
  await server.clock.advance(HOUR);
  interceptRequests(async (config, pass) => {
    const reply = await pass();
    if (isRefresh(config)) throw new AxiosError("timeout", AxiosError.ECONNABORTED);
    return reply;
  });
  await expect(getMe()).rejects.toMatchObject({ kind: "timeout" });
  interceptRequests(null);
  expect((await getMe()).user.displayName).toBe("Elena Employee");
});

test("the session outlives a failed database", async () => {
  const { server } = await signedIn();
  await server.breakDatabase();
  await expect(getMe()).rejects.toMatchObject({ kind: "server" });
  await server.clock.advance(HOUR);
  await expect(getMe()).rejects.toMatchObject({ kind: "server" });
  expect(currentSession().signedIn).toBe(true);
  expect(device.keychain.size).toBe(1);
});

test("a session that the server has ended is ended on the phone, with the reason", async () => {
  const { plant } = await signedIn();
  await plant.admin.patch(`/users/${plant.employee.user.id}`, { active: false });
  await expect(getMe()).rejects.toMatchObject({ kind: "unauthorized" });
  expect(currentSession()).toMatchObject({ signedIn: false, endedBecause: "deactivated" });
  expect(device.keychain.size).toBe(0);
});

test("a request is never repeated under the next user's token", async () => {
  const { server, plant } = await signedIn();
  await server.clock.advance(HOUR);
  let sent = 0;
  interceptRequests(async (config, pass) => {
    sent += 1;
    await signInAs(server, plant.colleague);
    return pass();
  });
  await expect(getMe()).rejects.toMatchObject({ kind: "unauthorized" });
  expect(sent).toBe(1);
  expect(currentSession().userId).toBe(plant.colleague.user.id);
});

test("signing out does not wait for the server, whose late reply leaves the next user alone", async () => {
  const { server, plant } = await signedIn();
  const { refreshToken } = JSON.parse([...device.keychain.values()][0]);
  let answer;
  const heard = new Promise((resolve) =>
    interceptRequests(async (config, pass) => {
      const reply = await pass();
      resolve();
      return new Promise((deliver) => (answer = () => deliver(reply)));
    }),
  );
  await signOut();
  expect([currentSession().signedIn, device.keychain.size]).toEqual([false, 0]);
  await heard;
  await expect(server.guest.post("/auth/refresh", { refreshToken })).rejects.toThrow("401");

  interceptRequests(null);
  await signInAs(server, plant.colleague);
  answer();
  expect((await getMe()).user.displayName).toBe("Carlos Colleague");
});

test("each way that a request can fail has its own kind", async () => {
  const { server } = await signedIn();
  const failure = (request) =>
    request.then(
      () => "no failure",
      (error) => error,
    );
  const answered = (status, headers, data = "") => {
    interceptRequests(() => ({ status, headers, data }));
    return failure(api.post("/me/deletion", {}, null));
  };

  expect(await failure(api.patch("/me", { displayName: "" }, me))).toMatchObject({
    kind: "validation",
    fields: { displayName: "Fill this in" },
  });
  expect(await failure(api.get("/users", null))).toMatchObject({ kind: "refused", status: 403 });
  expect(await failure(api.bytes("/users"))).toMatchObject({
    kind: "refused",
    code: "not_allowed",
  });
  expect(await failure(api.get("/me", z.array(z.string())))).toMatchObject({ kind: "malformed" });
  for (const status of [200, 302, 401, 403, 511]) {
    expect(await answered(status, HTML_TYPE, "<p>Accept the terms")).toMatchObject({
      kind: "notApi",
    });
  }
  expect(await answered(502, HTML_TYPE)).toMatchObject({ kind: "server" });
  expect(await answered(429, { ...JSON_TYPE, "retry-after": "7" })).toMatchObject({
    kind: "rateLimited",
    retryAfterMs: 7000,
  });

  interceptRequests(null);
  await server.close();
  expect(await failure(getMe())).toMatchObject({ kind: "offline" });
  expect(currentSession().signedIn).toBe(true);
});
