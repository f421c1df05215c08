import { i18n } from "../../../locales/i18n";

const LOOKS = {
  draft: { tone: "grey", icon: "create" },
  returned: { tone: "red", icon: "return-up-back" },
  offline: { tone: "amber", icon: "cloud-offline" },
  sending: { tone: "blue", icon: "cloud-upload" },
  retrying: { tone: "amber", icon: "sync" },
  failed: { tone: "red", icon: "alert-circle" },
};

function stateOf({ syncState, fieldErrors, tries }, online) {
  if (syncState === "local") return fieldErrors ? "returned" : "draft";
  if (syncState === "failed") return "failed";
  if (!online) return "offline";
  return tries > 0 ? "retrying" : "sending";
}

/** The `state`, `tone`, `icon` and `label` of a report that is on the device. */
export function syncLook(record, online) {
  const state = stateOf(record, online);
  return { state, ...LOOKS[state], label: i18n.t(`reporting:sync.${state}`) };
}

export const failureText = ({ kind, reason }) =>
  reason ?? (kind === "missing" ? i18n.t("photos:problem.missing") : i18n.t(`error.${kind}`));
