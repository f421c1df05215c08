import { screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { press, renderApp, signInAs, type } from "../support/app";
import { startServer } from "../support/server";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

async function openAsAdmin(link) {
  const server = await startServer();
  const plant = await server.createPlant();
  await signInAs(server, plant.admin);
  renderApp({ link });
  return { server, plant };
}

test("an admin builds a form on a phone", async () => {
  const { plant } = await openAsAdmin("osr://admin/forms");
  await press("New form");
  await type("Title", "Night round");
  await press("Add question");
  await type("Question", "How bad is it?");
  await press("Type of answer: Text");
  await press("Severity 1–5", "radio");
  await press("Required", "switch");
  await press("Save form");
  await screen.findByText("Night round");
  const { items } = await plant.admin.get("/templates");
  expect(items.at(-1).questions).toMatchObject([{ kind: "severity", required: true }]);
});

test("a phone prints a poster that leads to its own server", async () => {
  const { server, plant } = await openAsAdmin("osr://admin/posters");
  await press("Print the poster for Workshop");
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain("<svg");
  expect(html).toContain(`${server.url}/app/report?areaId=${plant.workshop.id}`);
});
