/* Two kinds of session are narrow: every route is closed to them unless it is listed here. */

const SENDING = ["POST /reports", "PUT /reports/:id/photos/:clientId"];

const CHECKING = ["POST /checks", "PUT /checks/:id/photos/:clientId"];
const FOR_PASSES = [...SENDING, ...CHECKING];

/** Anyone who has seen a poster can be a guest, so none of these may show people or figures. */
const FOR_GUESTS = [
  ...SENDING,
  "GET /me",
  "PUT /me/poster",
  "POST /me/sending-pass",
  "POST /me/deletion",
  "GET /areas",
  "GET /templates",
  "GET /reports",
  "GET /reports/counts",
  "GET /reports/:id",
  "POST /reports/:id/comments",
  "POST /reports/:id/status",
  "POST /reports/:id/confirmation",
  "POST /reports/:id/appeal",
  "POST /reports/:id/pass-on/agreement",
  "POST /reports/:id/pass-on/refusal",
  "GET /reports/:id/board",
  "PUT /reports/:id/board/agreement",
  "GET /photos/:id",
  "GET /notifications",
  "GET /notifications/unread",
  "POST /notifications/read",
];

/** Whether the request's route is open to its kind of session. */
export function isOpenToSession({ identity, user, method, routeOptions }) {
  if (!identity.sendsOnly && !user?.guestKey) return true;
  return (identity.sendsOnly ? FOR_PASSES : FOR_GUESTS).includes(`${method} ${routeOptions.url}`);
}
