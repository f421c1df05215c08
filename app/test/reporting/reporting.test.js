import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { Platform } from "react-native";
import { endSession } from "../../src/api/session";
import * as fieldModule from "../../src/components/Field";
import { photoFiles } from "../../src/features/photos/lib/photoFiles";
import { sweepPhotos } from "../../src/features/queue/lib/sweepPhotos";
import {
  interceptRequests,
  prepareSilence,
  press,
  renderApp,
  setOffline,
  signInAs,
  type,
} from "../support/app";
import { startServer } from "../support/server";
import { pngOfWidth } from "./phone";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

let server, plant;
beforeEach(async () => {
  server = await startServer();
  plant = await server.createPlant();
  await signInAs(server, plant.employee);
});

const reportsOf = async (person) => (await person.get("/reports?mine=true")).items;
const storedKeys = async (part) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));

async function fillForm(text) {
  await press("Report an unsafe condition");
  await type("What did you see?", text);
  await press(/^4 Serious/, "radio");
}

function cacheFile(name, width) {
  const file = new File(Paths.cache, name);
  file.write(pngOfWidth(width));
  return file;
}

/** The camera gives a 3000 by 4000 photo, which comes out of the manipulator 7 pixels wide. */
function fakeCamera() {
  const original = cacheFile("original.jpg", 1);
  const release = () => {};
  const saveAsync = async () => ({ uri: cacheFile("shrunk.jpg", 7).uri });
  const renderAsync = async () => ({ width: 3000, height: 4000, saveAsync, release });
  const context = { resize: jest.fn(), renderAsync, release };
  ImageManipulator.manipulate.mockReturnValue(context);
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: original.uri }] });
  return { original, context };
}

test("a report with a camera photo is filled in offline, outlives a restart and arrives", async () => {
  const { original, context } = fakeCamera();
  const kept = () => new Directory(Paths.document, "photos").list();
  const app = renderApp();
  await fillForm("Oil on the floor");
  await waitFor(async () => {
    const [cache] = await storedKeys(":cache");
    expect(await AsyncStorage.getItem(cache)).toContain("What did you see?");
  });
  await setOffline(true);

  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press("Camera");
  await screen.findByRole("button", { name: "Open settings" });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await press("Camera");
  await screen.findByRole("button", { name: "Photo 1 of 1" });
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect([original.exists, kept().length]).toEqual([false, 1]);
  await press("Submit");
  await screen.findByText("Will send when online");

  app.unmount();
  renderApp();
  await screen.findByText("1 report is waiting");
  await setOffline(false);
  await waitFor(() => expect(kept()).toEqual([]));
  const [report, ...others] = await reportsOf(plant.employee);
  expect(others).toEqual([]);
  expect(await plant.supervisor.get(`/reports/${report.id}`)).toMatchObject({
    summary: "Oil on the floor",
    photos: [{ width: 7 }],
  });

  await press("My reports", "tab");
  await press(/Oil on the floor/);
  await press("Photo 1 of 1");
  await screen.findByRole("heading", { name: "Photo 1 of 1" });
});

(Platform.OS === "android" ? describe : describe.skip)("closed behind the camera", () => {
  beforeEach(async () => {
    const { original } = fakeCamera();
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    picker.launchCameraAsync.mockClear().mockReturnValue(new Promise(() => {}));
    const app = renderApp();
    await fillForm("Loose rail");
    await press("Camera");
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
    app.unmount();
    picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: original.uri }] });
  });
  afterEach(async () => Promise.all((await photoFiles.list()).map(photoFiles.remove)));

  test("the photo goes to the draft that it was taken for, not the form that opens next", async () => {
    renderApp({ link: `osr://report?templateId=${plant.form.id}` });
    await screen.findByText(/The photo is in your draft/);
    await screen.findByRole("button", { name: "Camera" });
    expect(screen.queryByRole("button", { name: /^Photo/ })).toBeNull();
    await press("Back");
    await press(/You have 1 draft/);
    await screen.findByDisplayValue("Loose rail");
    await press("Photo 1 of 1");
    await press("Remove photo");
    await waitFor(() => expect(screen.queryByRole("button", { name: /^Photo/ })).toBeNull());
  });

  test("the photo is dropped if somebody else signs in", async () => {
    await signInAs(server, plant.colleague);
    renderApp({ link: `osr://report?templateId=${plant.form.id}` });
    await waitFor(async () => expect(await storedKeys("photo-destination")).toEqual([]));
    await screen.findByRole("button", { name: "Camera" });
    expect(await photoFiles.list()).toEqual([]);
  });
});

test("photo files that no user's record names are removed, a day after they are first seen", async () => {
  const [orphan, anothers, damaged] = [1, 2, 3].map(() => randomUUID());
  for (const id of [orphan, anothers, damaged]) await photoFiles.keep(id, cacheFile(id, 1).uri);
  const record = JSON.stringify({ photos: [{ clientId: anothers }] });
  await AsyncStorage.setItem("osr:elsewhere:someone:report:1", record);
  await AsyncStorage.setItem(
    "osr:elsewhere:someone:report:2",
    `{"photos":[{"clientId":"${damaged}`,
  );
  const sweepAfter = async (hours, storage = AsyncStorage) => {
    await sweepPhotos({ storage, files: photoFiles, now: Date.now() + hours * 3_600_000 });
    return (await photoFiles.list()).sort();
  };

  renderApp();
  await waitFor(async () => expect(await storedKeys("unused-photos")).toHaveLength(1));
  const unreadable = { ...AsyncStorage, getItem: () => Promise.reject(new Error("Cannot read")) };
  await expect(sweepAfter(25, unreadable)).rejects.toThrow("Cannot read");
  expect(await sweepAfter(23)).toContain(orphan);
  expect(await sweepAfter(25)).toEqual([anothers, damaged].sort());
});

test("a queue waits for its own user, even when a send outlives the session", async () => {
  let app = renderApp();
  await fillForm("First");
  await setOffline(true);
  await press("Submit");
  await press("Done");
  await fillForm("Second");
  await press("Submit");
  await press("Done");
  await fillForm("A private draft");
  await press("Save draft");
  await screen.findByText("2 reports are waiting");

  // The reply to the first report comes only after a colleague has signed in.
  let release;
  const colleagueIsIn = new Promise((resolve) => (release = resolve));
  interceptRequests((config, pass) =>
    pass().finally(() => config.method === "post" && config.url === "/reports" && colleagueIsIn),
  );
  await setOffline(false);
  await waitFor(async () => expect(await reportsOf(plant.employee)).toHaveLength(1));
  await act(() => endSession("expired"));
  app.unmount();
  await signInAs(server, plant.colleague);
  release();

  app = renderApp({ link: "osr://my-reports" });
  await screen.findByText("You have not sent any reports.");
  expect(await reportsOf(plant.colleague)).toEqual([]);
  expect(await storedKeys(":report:")).toHaveLength(2);

  await act(() => endSession());
  app.unmount();
  await signInAs(server, plant.employee);
  renderApp();
  await screen.findByText("You have 1 draft to finish");
  expect(await reportsOf(plant.employee)).toMatchObject([
    { summary: "Second" },
    { summary: "First" },
  ]);
});

test("typing in a form of 50 questions redraws one field", async () => {
  const kinds = ["text", "yes_no"];
  const questions = Array.from({ length: 50 }, (_, index) => ({
    kind: kinds[index % 2],
    label: `Question ${index}`,
    required: true,
  }));
  const { id } = await plant.admin.post("/templates", {
    title: "Long",
    category: "general",
    questions,
  });
  const drawn = jest.spyOn(fieldModule, "Field");
  const silenceServer = prepareSilence();
  renderApp({ link: `osr://report?templateId=${id}` });
  await press("Submit");
  await screen.findAllByText("Write an answer");
  await silenceServer();

  drawn.mockClear();
  await type("Question 20", "A");
  await type("Question 20", "An answer");
  await screen.findByRole("button", { name: "Delete draft" });
  expect(drawn.mock.calls.map(([{ label }]) => label)).toEqual(["Question 20", "Question 20"]);
  drawn.mockRestore();
});
