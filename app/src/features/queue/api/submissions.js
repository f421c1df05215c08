import { reportDetail } from "@osr/domain/triage";
import { api } from "../../../api/client";
import { ApiError } from "../../../api/errors";

/** Resolves only on a reply that is this very report, since the device then lets go of it. */
export async function submitReport(submission) {
  const report = await api.post("/reports", submission, reportDetail);
  if (report.clientId !== submission.clientId) throw new ApiError("malformed");
  return report;
}
