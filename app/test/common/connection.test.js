import { me } from "@osr/domain/accounts";
import { onlineManager } from "@tanstack/react-query";
import { AxiosError } from "axios";
import { api } from "../../src/api/client";
import { onServerBack, watchConnection } from "../../src/api/connection";
import { restoreSession } from "../../src/api/session";
import { currentSession } from "../../src/redux/store";
import { NETWORK } from "../reporting/phone";
import { interceptRequests, signInAs } from "../support/app";
import { device } from "../support/device";
import { startServer } from "../support/server";

const getMe = (options) => api.get("/me", me, options);

beforeEach(async () => {
  const server = await startServer({ standIn: false, logger: false });
  await signInAs(server, (await server.createPlant()).employee);
});

test("a timeout that Android reports as a network error is still a timeout", async () => {
  interceptRequests(async ({ timeout }) => {
    await new Promise((resolve) => setTimeout(resolve, timeout + 5));
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  });
  await expect(getMe({ timeout: 20 })).rejects.toMatchObject({ kind: "timeout" });
});

test("only a change of network, or the server's answer, ends the offline state", async () => {
  const report = (state) => device.networkListeners.forEach((listener) => listener(state));
  const back = jest.fn();
  const stop = watchConnection();
  await getMe();
  report({ isConnected: true, type: "WIFI" });
  const stopListening = onServerBack(back);

  interceptRequests(NETWORK.offline);
  await expect(getMe()).rejects.toMatchObject({ kind: "offline" });
  report({ isConnected: true, type: "WIFI" });
  expect([onlineManager.isOnline(), back.mock.calls.length]).toEqual([false, 0]);
  report({ isConnected: true, type: "CELLULAR" });
  expect([onlineManager.isOnline(), back.mock.calls.length]).toEqual([true, 1]);

  interceptRequests(NETWORK.serverError);
  await expect(getMe()).rejects.toMatchObject({ kind: "server" });
  interceptRequests(null);
  await Promise.all([getMe(), getMe()]);
  expect(back).toHaveBeenCalledTimes(2);
  stop();
  stopListening();
});

test("a keychain that cannot be read fails a request, and signs nobody out", async () => {
  const read = jest.spyOn(device.keychain, "get").mockImplementation(() => {
    throw new Error("User interaction is not allowed");
  });
  await restoreSession();
  await expect(getMe()).rejects.toMatchObject({ kind: "keychain" });
  expect(currentSession().signedIn).toBe(true);
  read.mockRestore();
  expect((await getMe()).user.displayName).toBe("Elena Employee");
});
