import { checkReceipt } from "@osr/domain/checks";
import { pageOf } from "@osr/domain/fields";
import { reportSummary } from "@osr/domain/reports";
import { api } from "../../../api/client";
import { ApiError } from "../../../api/errors";

// Only these fields are required, so that an app too old to read the rest can still empty its
// queue.
const receipt = reportSummary.pick({ id: true, number: true, clientId: true }).loose();

/** A check's `id` and `number` are those of its report, and null if it passed. */
async function postCheck(client, submission) {
  const check = await client.post("/checks", submission, checkReceipt);
  return { clientId: check.clientId, id: check.reportId, number: check.reportNumber, check };
}

/**
 * Resolves only if the reply is for this very report or check, because the device then deletes its
 * own copy.
 */
export async function submitReport({ asCheck, ...submission }, client = api) {
  const report = asCheck
    ? await postCheck(client, submission)
    : await client.post("/reports", submission, receipt);
  if (report.clientId !== submission.clientId) throw new ApiError("malformed");
  return report;
}

/** The receipt of one of the user's latest checks, or null. */
export async function findSentCheck(clientId) {
  const params = { mine: true, limit: 100 };
  const { items } = await api.get("/checks", pageOf(checkReceipt), { params });
  return items.find((check) => check.clientId === clientId) ?? null;
}
