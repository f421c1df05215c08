import { readdirSync, readFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { press, renderApp } from "../support/app";
import { FIXTURES, SERVER, signInOnStored } from "./fixtures";

test.each(readdirSync(FIXTURES))("a queue stored by version %s is sent whole", async (version) => {
  const { server, employee } = await signInOnStored(version);
  const { storage, documents } = JSON.parse(readFileSync(`${FIXTURES}/${version}/phone.json`));
  await AsyncStorage.multiSet(
    storage.map((entry) => entry.map((text) => text.replace(SERVER, server.url))),
  );
  for (const [path, base64] of documents) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ idempotent: true });
    file.write(Buffer.from(base64, "base64"));
  }

  renderApp();
  await waitFor(async () => {
    const { items } = await employee.get("/reports?mine=true&q=queued");
    items.sort((a, b) => a.summary.localeCompare(b.summary));
    expect(await Promise.all(items.map(({ id }) => employee.get(`/reports/${id}`)))).toMatchObject([
      { summary: "Queued with a photo", severity: 4, confidential: false, photos: [{ width: 7 }] },
      { summary: "Queued with no name", severity: 4, confidential: true, photos: [] },
    ]);
  });
  await press("My reports", "tab");
  await screen.findByText("Left as a draft");
});
