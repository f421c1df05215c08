import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { interceptRequests, press, renderApp, setOffline, signInAs, type } from "../support/app";
import { device } from "../support/device";
import { startServer } from "../support/server";

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function enterCode(code) {
  await type("Code", code);
  await press("Sign in");
}

test("a phone signs in at a typed address, and only the keychain holds its tokens", async () => {
  const server = await startServer();
  renderApp();
  await type("Server address", "not an address");
  await type("Email", "founder@north.example");
  await press("Send code");
  await screen.findByText("Enter an address such as safety.company.com");

  await type("Server address", ` ${server.url}/app/ `);
  await press("Send code");
  await screen.findByText("Stand-in server");
  await enterCode("111111");
  await screen.findByText(/That code is wrong/);
  await enterCode("000000");

  await type("Organisation name", "Plant North");
  await type("First work area", "Warehouse");
  await screen.findByRole("button", { name: "Country: Colombia" });
  await press("Create organisation");
  await screen.findByRole("heading", { name: "Admin setup" });
  await screen.findByText("No reports yet");

  const { refreshToken } = JSON.parse([...device.keychain.values()][0]);
  expect(refreshToken).toBeTruthy();
  expect(await stored()).not.toContain(refreshToken);
});

test("an invitation link brings the server and the address", async () => {
  const server = await startServer();
  const { employee } = await server.createPlant();
  const query = new URLSearchParams({ server: server.url, email: employee.email });
  renderApp({ link: `osr://sign-in?${query}` });
  await screen.findByDisplayValue(server.url);
  await press("Send code");
  await enterCode("000000");
  await press("Settings", "tab");
  await screen.findByText("Elena Employee");
});

test("a link opened while signed out is followed after sign-in", async () => {
  const server = await startServer();
  const { admin } = await server.createPlant();
  renderApp({ link: "osr://admin/areas" });
  await type("Server address", server.url);
  await type("Email", admin.email);
  await press("Send code");
  await enterCode("000000");
  await screen.findByRole("heading", { name: "Work areas" });
});

test("sign-in says when there is no connection, and when something else answers", async () => {
  renderApp();
  await type("Server address", "safety.north.example");
  await type("Email", "someone@north.example");
  interceptRequests(() => ({ status: 200, headers: { "content-type": "text/html" }, data: "<p>" }));
  await press("Send code");
  await screen.findByText(/No Safety Reports server answers here/);
  expect(screen.queryByText("Connect to sign in")).toBeNull();
  await setOffline(true);
  await press("Send code");
  await screen.findByText("Connect to sign in");
});

test("the app starts offline as the last user, in that person's language", async () => {
  const server = await startServer();
  const { supervisor } = await server.createPlant();
  await supervisor.patch("/me", { language: "es" });
  await signInAs(server, supervisor);
  const first = renderApp();
  await waitFor(async () => expect(await stored()).toContain("Sara Supervisor"));
  first.unmount();

  await setOffline(true);
  renderApp({ link: "osr://settings" });
  await screen.findByText("Sara Supervisor");
  await screen.findByText("Sin conexión. Conéctese para actualizar.");
});

test("signing out, even offline, leaves no token or cache behind", async () => {
  const server = await startServer();
  const { supervisor } = await server.createPlant();
  await signInAs(server, supervisor);
  renderApp({ link: "osr://settings" });
  await screen.findByText("Sara Supervisor");
  await waitFor(async () => expect(await stored()).toContain("Sara Supervisor"));
  await setOffline(true);
  await press("Sign out");
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));

  await screen.findByDisplayValue(server.url);
  await waitFor(async () => expect(await stored()).not.toContain("Sara Supervisor"));
  expect(device.keychain.size).toBe(0);
});
