import { readFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { restoreSession } from "../../src/api/session";
import { durableStorage } from "../../src/helpers/durableStorage";
import { storagePrefix } from "../../src/helpers/storage";
import { upgradeStorage } from "../../src/helpers/upgradeStorage";
import { currentSession } from "../../src/redux/store";
import { press, renderApp } from "../support/app";
import { FIXTURES, SERVER, signInOnStored } from "./fixtures";

const OLD_ADDRESS = "http://192.168.1.20:3000";
const { storage } = JSON.parse(readFileSync(`${FIXTURES}/1.1.0/phone.json`));
const stored = storage.map(([key, text]) => [key.replace(SERVER, OLD_ADDRESS), text]);
const userId = stored[0][0].split(":").at(-3);

test("reports queued for an earlier address are shown, and sent only on their author's word", async () => {
  const { employee } = await signInOnStored("1.1.0");
  const arrived = async () => (await employee.get("/reports?mine=true&q=queued")).items.length;
  await AsyncStorage.multiSet(stored);
  renderApp({ link: "osr://my-reports" });
  await screen.findByText("2 reports were written for another address");
  await screen.findByText(new RegExp(OLD_ADDRESS));

  // Sending the draft here shows that the queue has run, and has left the others alone.
  await press(/^Left as a draft/);
  await press("Submit");
  await screen.findByRole("heading", { name: /^Report #/ });
  expect(await arrived()).toBe(0);

  await press("Back");
  await press("Send to this address");
  await waitFor(async () => expect(await arrived()).toBe(2));
});

test("the session, kept texts and damaged records of 1.1.0 are moved whole", async () => {
  await AsyncStorage.multiSet([
    ["osr:session", JSON.stringify({ server: OLD_ADDRESS, userId, signedIn: true })],
    [`osr:${OLD_ADDRESS}:${userId}:text:comment:7`, "Half a comment"],
    [`osr:${OLD_ADDRESS}:${userId}:report:damaged`, '{"clientId":'],
  ]);
  await restoreSession();
  expect(currentSession()).toMatchObject({ server: OLD_ADDRESS, userId, signedIn: true });
  const prefix = storagePrefix({ userId });
  expect(await AsyncStorage.getItem(`${prefix}text:comment:7`)).toBe("Half a comment");
  expect(await durableStorage.getItem(`${prefix}report:damaged`)).toBe('{"clientId":');
});

test("a record stays until its copy is stored, and is not copied a second time", async () => {
  const [[oldKey, text]] = stored;
  const key = `${storagePrefix({ userId })}report:${JSON.parse(text).clientId}`;
  await AsyncStorage.setItem(oldKey, text);
  const write = jest.spyOn(durableStorage, "setItem").mockRejectedValueOnce(new Error("Full"));
  await expect(upgradeStorage()).rejects.toThrow("Full");
  expect(await AsyncStorage.getItem(oldKey)).toBe(text);
  write.mockRestore();

  await upgradeStorage();
  expect(JSON.parse(await durableStorage.getItem(key))).toMatchObject(JSON.parse(text));

  // The report is sent, and then a kill undoes the removal of the old key.
  await durableStorage.multiRemove([key]);
  await AsyncStorage.setItem(oldKey, text);
  await upgradeStorage();
  expect([await durableStorage.getItem(key), await AsyncStorage.getItem(oldKey)]).toEqual([
    null,
    null,
  ]);
});
