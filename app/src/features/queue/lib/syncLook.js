import { i18n } from "../../../locales/i18n";
import { currentSession } from "../../../redux/store";
import { isForOtherAddress } from "./records";

const LOOKS = {
  draft: { tone: "grey", icon: "create" },
  returned: { tone: "red", icon: "return-up-back" },
  offline: { tone: "amber", icon: "cloud-offline" },
  sending: { tone: "blue", icon: "cloud-upload" },
  retrying: { tone: "amber", icon: "sync" },
  otherAddress: { tone: "amber", icon: "swap-horizontal" },
  failed: { tone: "red", icon: "alert-circle" },
};

function stateOf(record, online) {
  const { syncState, fieldErrors, tries } = record;
  if (syncState === "local") return fieldErrors ? "returned" : "draft";
  if (isForOtherAddress(record, currentSession().server)) return "otherAddress";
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
