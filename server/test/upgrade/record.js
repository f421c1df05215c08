import { createHash } from "node:crypto";

export const FIXTURES = new URL("../../../upgrade-fixtures/", import.meta.url);

const digestOf = (value) => createHash("sha256").update(value).digest("hex");

export async function everyItem(client, path, query = "") {
  const items = [];
  let cursor = "";
  do {
    const page = await client.get(`${path}?limit=100&cursor=${cursor}&${query}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function reportAsRead(admin, { id }) {
  const report = await admin.get(`/reports/${id}`);
  const pictures = await Promise.all(
    report.photos.map((photo) => admin.get(`/photos/${photo.id}`)),
  );
  return [
    [report.number, report.status, report.areaName, report.submittedAt, report.author?.displayName],
    report.answers.map(({ value }) => value),
    report.events.map(({ to, at, note }) => [to, at, note]),
    report.comments.map(({ text }) => text),
    report.actions.map(({ title, status, dueDate }) => [title, status, dueDate]),
    pictures.map(digestOf),
  ];
}

/** What a stored database must still say through the API, whatever later versions add to it. */
export async function recordOf(server) {
  const admin = await server.signIn("admin@demo.example");
  const record = {};
  for (const list of ["reports", "actions", "users", "areas", "templates", "schedules"]) {
    record[list] = (await everyItem(admin, `/${list}`)).length;
  }
  const reports = (await everyItem(admin, "/reports")).sort((a, b) => a.number - b.number);
  const read = [];
  for (const report of reports) read.push(await reportAsRead(admin, report));
  const { total, overdueActions } = await admin.get("/analytics");
  const found = (await admin.get("/reports?q=oil&limit=100")).items.length;
  return { ...record, total, overdueActions, found, contents: digestOf(JSON.stringify(read)) };
}
