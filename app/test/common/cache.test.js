import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { createUserCache } from "../../src/api/cache";
import { ApiError } from "../../src/api/errors";
import { beginSession } from "../../src/api/session";
import { cacheKey } from "../../src/helpers/storage";

const ana = { server: "https://north.example", userId: "ana" };

async function saved(fill) {
  await beginSession(ana.server, { user: { id: ana.userId } });
  const { client, persistOptions } = createUserCache(ana);
  const save = () => persistQueryClientSave({ queryClient: client, ...persistOptions });
  await fill(client, save);
  await save();
}

async function restored(session) {
  const { client, persistOptions } = createUserCache(session);
  await persistQueryClientRestore({ queryClient: client, ...persistOptions });
  return client;
}

const failWith = (client, queryKey, kind) =>
  client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new ApiError(kind)) });

test("the saved cache stays under Android's limit, keeping the forms and what is newest", async () => {
  await saved((client) => {
    client.setQueryData(["templates"], ["the oldest of all"], { updatedAt: 1 });
    for (let n = 0; n < 300; n++) {
      client.setQueryData(["reports", n], "界".repeat(10_000), { updatedAt: 2 + n });
    }
  });
  expect(Buffer.byteLength(await AsyncStorage.getItem(cacheKey(ana)))).toBeLessThan(2_000_000);
  const client = await restored(ana);
  expect(client.getQueryData(["templates"])).toEqual(["the oldest of all"]);
  expect(client.getQueryData(["reports", 299])).toBeDefined();
  expect(client.getQueryData(["reports", 0])).toBeUndefined();
});

test("data outlives a request that failed offline, but not one that the server refused", async () => {
  await saved(async (client) => {
    for (const kind of ["offline", "refused"]) {
      client.setQueryData([kind], "known");
      await failWith(client, [kind], kind);
    }
  });
  const client = await restored(ana);
  expect(client.getQueryState(["offline"])).toMatchObject({ data: "known", status: "success" });
  expect(client.getQueryData(["refused"])).toBeUndefined();
});

test("a cache belongs to one user, at whatever address their server is reached", async () => {
  await saved((client) => client.setQueryData(["me"], "Ana"));
  const meOf = async (change) => (await restored({ ...ana, ...change })).getQueryData(["me"]);
  expect(await meOf({})).toBe("Ana");
  expect(await meOf({ server: "https://moved.example" })).toBe("Ana");
  expect(await meOf({ userId: "luis" })).toBeUndefined();
});
