/** Someone who follows an entry of the board may not be able to read its report. */
export const isAboutEntry = ({ kind }) => kind.startsWith("board_");

/** The `screen` that a notification opens, and its `params`; null if what it is about is gone. */
export function destinationOf({ kind, actionId, reportId, entryId }) {
  if (isAboutEntry({ kind }))
    return entryId ? { screen: "BoardEntry", params: { id: entryId } } : null;
  if (kind === "action_withdrawn") return null;
  const show = ["comment", "internal_note"].includes(kind) && { show: "comments" };
  return {
    screen: actionId ? "ActionDetail" : "ReportDetail",
    params: { id: actionId ?? reportId, ...show },
  };
}
