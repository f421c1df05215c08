import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { press, renderApp, signInAs } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("on a phone, a picked file is read from its copy in the cache and imported", async () => {
  const server = await startServer();
  const { admin } = await server.createPlant();
  await signInAs(server, admin);
  const file = new File(Paths.cache, "history.csv");
  file.write("Fecha;Área;Descripción;Categoría\n14/03/2024;Baño;Señal caída;Acto inseguro\n");
  const picked = (size) => ({ assets: [{ uri: file.uri, name: "history.csv", size }] });
  getDocumentAsync.mockResolvedValueOnce(picked(2 ** 30)).mockResolvedValueOnce(picked(50));

  renderApp({ link: "osr://admin/import" });
  await press("Choose a file");
  await screen.findByText(/over 100 MB/);
  await press("Choose a file");
  await press("Continue");
  await press("Preview");
  await screen.findByText("14 Mar 2024 · Baño");
  await screen.findByText(/categories: Acto inseguro/);
  await press("Import");
  await screen.findByText("The import is finished");
  expect((await admin.get("/analytics?from=2024-03-14&to=2024-03-14")).total).toBe(1);
});
