import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AxiosError, getAdapter } from "axios";
import App from "../../App";
import { beginSession } from "../../src/api/session";
import { http } from "../../src/api/transport";
// Compiled here, since with a cold cache it would outlast a wait.
import "../../src/navigators/lateScreens";
import "../../src/navigators/rest";
import { device } from "./device";

const realRequest = getAdapter("http");
let intercept = null;

http.defaults.adapter = async (config) => {
  if (!device.connected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  const pass = () => realRequest({ ...config, proxy: false });
  return intercept ? intercept(config, pass) : pass();
};

afterEach(() => interceptRequests(null));

/** `handler(config, pass)` sees each request of the app. It returns `pass()`, a reply, or throws. */
export function interceptRequests(handler) {
  intercept = handler;
}

/**
 * Call it before the app starts. It gives a function that holds back all later requests and waits
 * for those under way, after which no reply can change the screen.
 */
export function prepareSilence() {
  const begun = [];
  let silent = false;
  interceptRequests((config, pass) => {
    if (silent) return new Promise(() => {});
    begun.push(pass());
    return begun.at(-1);
  });
  return () =>
    act(async () => {
      silent = true;
      await Promise.allSettled(begun);
      // react-query tells the screens of a reply in a timer, which it sets before the second of these.
      for (let turn = 0; turn < 2; turn++) await new Promise((resolve) => setTimeout(resolve));
    });
}

export const setOffline = (offline) => act(async () => device.setConnected(!offline));

/** Leaves the phone as if `person` had signed in, without rendering anything. */
export async function signInAs(server, { email }) {
  const { token, refreshToken, user } = await server.signIn(email);
  await beginSession(server.url, { accessToken: token, refreshToken, user });
}

/** Starts the whole app from what the phone has stored. `link` is a deep link such as osr://inbox. */
export function renderApp({ link = null } = {}) {
  device.link = link;
  return render(<App />);
}

export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
