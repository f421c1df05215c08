import { reportSummary } from "@osr/domain/reports";
import { api } from "../../../api/client";
import { ApiError } from "../../../api/errors";

// No more is demanded, so that an app too old to read the rest can still empty its queue.
const receipt = reportSummary.pick({ id: true, number: true, clientId: true }).loose();

/** Resolves only on a reply that is this very report, since the device then lets go of it. */
export async function submitReport(submission, client = api) {
  const report = await client.post("/reports", submission, receipt);
  if (report.clientId !== submission.clientId) throw new ApiError("malformed");
  return report;
}
