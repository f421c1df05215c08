import { readFileSync } from "node:fs";

function mebibytes(pid, field) {
  const status = readFileSync(`/proc/${pid}/status`, "utf8");
  return new RegExp(`${field}:\\s*(\\d+)`).exec(status)[1] / 1024;
}

export const childrenOf = (pid) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, "utf8").split(" ").filter(Boolean).map(Number);

/**
 * The most memory that a server has held, on Linux. It adds the peak of the process that draws
 * photos, less the program files that the two share.
 */
export function peakMiB(pid) {
  const own = (child) => mebibytes(child, "VmHWM") - mebibytes(child, "RssFile");
  return childrenOf(pid).reduce((sum, child) => sum + own(child), mebibytes(pid, "VmHWM"));
}

/** The processor time that a process has used, which a busy machine hardly changes. */
export function cpuSeconds(pid) {
  const fields = readFileSync(`/proc/${pid}/stat`, "utf8").split(") ")[1].split(" ");
  return (Number(fields[11]) + Number(fields[12])) / 100;
}
