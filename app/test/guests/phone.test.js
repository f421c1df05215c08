import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { setShared } from "../../src/features/sharedDevice/lib/turn";
import { NETWORK } from "../reporting/phone";
import { interceptRequests, press, renderApp, signInAs, type } from "../support/app";
import { startServer } from "../support/server";

async function submitForm() {
  await type("What did you see?", "Oil on the floor");
  fireEvent.press(await screen.findByRole("radio", { name: /^4 Serious/ }));
  await press("Submit");
}

const authorsOf = async ({ supervisor }) =>
  (await supervisor.get("/reports")).items.map(({ author }) => author.displayName);

test("the link from a poster's page brings a guest the server, the form and the key", async () => {
  const server = await startServer();
  const plant = await server.createPlant();
  const areaId = plant.warehouse.id;
  await plant.admin.patch("/org", { guestReports: true });
  const { key: poster } = await plant.admin.post("/posters", { areaId });
  const query = { areaId, templateId: plant.form.id, poster, server: server.url };
  renderApp({ link: `osr://report?${new URLSearchParams(query)}` });
  await screen.findByText("Plant North · Warehouse");
  await press("Report as a guest");
  await submitForm();
  await screen.findByRole("heading", { name: "Report #1" });
  expect(await authorsOf(plant)).toEqual(["Guest"]);
});

test("a shared device keeps a pass in the keychain only until the queue has gone", async () => {
  const server = await startServer();
  const plant = await server.createPlant();
  const storedPass = () => getItemAsync(`osr.pass.${plant.employee.user.id}`);
  await setShared(true);
  await signInAs(server, plant.employee);
  const app = renderApp({ link: `osr://report?templateId=${plant.form.id}` });
  await screen.findByLabelText("What did you see?");
  await waitFor(async () => expect(await storedPass()).toMatch(/^sending\./));
  interceptRequests(NETWORK.offline);
  await submitForm();
  await press("Sign out");
  await screen.findByText("1 report has not been sent in full yet");

  app.unmount();
  interceptRequests(null);
  renderApp();
  await waitFor(async () => expect(await storedPass()).toBeNull(), { timeout: 30_000 });
  expect(await authorsOf(plant)).toEqual(["Elena Employee"]);
});
