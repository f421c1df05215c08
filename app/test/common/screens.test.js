import { act, screen } from "@testing-library/react-native";
import { VISITS } from "../../../e2e/support/visits";
import { navigationRef, openScreen } from "../../src/helpers/openScreen";
import { screens } from "../../src/navigators/table";
import { renderApp, signInAs } from "../support/app";
import { startServer } from "../support/server";

const shapeOf = (path) => path.split("?")[0].replace(/:\w+/g, ":");

test("the browser's accessibility tests visit every screen", () => {
  const visited = Object.values(VISITS).flatMap(Object.entries);
  expect(Object.fromEntries(visited.map(([name, path]) => [name, shapeOf(path)]))).toEqual(
    Object.fromEntries(screens.map(({ name, path }) => [name, shapeOf(path)])),
  );
});

test("a tab opens by its name from a pushed screen, which then closes", async () => {
  const server = await startServer();
  await signInAs(server, (await server.createPlant()).employee);
  renderApp({ link: "osr://notifications" });
  await screen.findByRole("heading", { name: "Notifications" });
  act(() => openScreen("MyReports", { show: "open" }));
  await screen.findByRole("heading", { name: "My reports" });
  expect(navigationRef.getCurrentRoute().params).toEqual({ show: "open" });
  expect(navigationRef.getRootState().routes).toHaveLength(1);
});
