import account from "./screens/account";
import actions from "./screens/actions";
import admin from "./screens/admin";
import analytics from "./screens/analytics";
import board from "./screens/board";
import checks from "./screens/checks";
import forms from "./screens/forms";
import incidents from "./screens/incidents";
import notifications from "./screens/notifications";
import privacy from "./screens/privacy";
import reminders from "./screens/reminders";
import reporting from "./screens/reporting";
import triage from "./screens/triage";

/*
 * Each area lists its screens and its background components, which render nothing and run while
 * someone is signed in. A screen is:
 *   name, path          its route, and its address under /app/
 *   component           what it shows; a screen without one is taken from lateScreens.js
 *   parent              (params, user) => where Back leads after a reload in a browser, if not Home
 *   needs               a capability of @osr/domain/access
 *   tab                 { label, icon, order, when(user), useBadge() }; pushed when `when` is false
 *   side                { label, icon, order, params }; lists a pushed screen in the side bar too
 */
const areas = [
  account,
  actions,
  admin,
  analytics,
  board,
  checks,
  forms,
  incidents,
  notifications,
  privacy,
  reminders,
  reporting,
  triage,
];

export const screens = areas.flatMap((area) => area.screens);
export const background = areas.flatMap((area) => area.background ?? []);
