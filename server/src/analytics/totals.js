export async function recordReportChanges() {}
