import { notifySubmitted } from "../notifications/reports.js";
import { copyPhotos } from "../photos/copy.js";
import { insertEvents, insertReports } from "../reports/store.js";
import { copySealed } from "../sensitive/store.js";

const CARRIED = `templateId templateVersion authorId confidential areaId category severity dangerNow
  riskLevel hazardClass topic topicLabel summary original answers imported managementOnly
  sensitive guest guestName`.split(/\s+/);

/**
 * Opens a new report with the content and photos of `earlier`. It stays its first author's, hidden
 * if they were, so that they can follow it. `columns` link the two and say what differs, `event`
 * says who opened it and why, and `spared` is passed to `notifySubmitted`.
 */
export async function reopenAsNew(tx, earlier, { columns, event, spared }) {
  const carried = Object.fromEntries(CARRIED.map((column) => [column, earlier[column]]));
  const risk = earlier.assessment?.risk;
  const assessment = risk ? { risk } : null;
  const passOn = earlier.passOn === "never" ? "never" : null;
  // A fix that failed injures nobody anew, but a rejected injury has yet to be counted.
  const hurt = earlier.status === "rejected" ? earlier.hurt : null;
  const [report] = await insertReports(tx, [
    { ...carried, hurt, passOn, assessment, submittedAt: tx.now, ...columns },
  ]);
  await insertEvents(tx, [{ reportId: report.id, from: "draft", to: "submitted", ...event }]);
  if (earlier.sensitive) await copySealed(tx, earlier, report);
  await copyPhotos(tx, earlier, report);
  await notifySubmitted(tx, [report], { spared });
  return report;
}
