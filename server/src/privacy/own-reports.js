import { setImmediate as nextTurn } from "node:timers/promises";
import { kindOf } from "@osr/domain/question-kinds";
import { readingsOf } from "../sensitive/readings.js";
import { loadDetail } from "../triage/detail.js";
import { disclose, presentReading } from "../triage/disclosure.js";
import { findReport } from "../reports/store.js";

function answersOf({ t }, { template, answers, original, areaName }) {
  const words = { t, areaName: () => original?.areaName ?? areaName };
  return answers.map(({ questionId, value }) => {
    const question = template.questions.find(({ id }) => id === questionId);
    return { question: question.label, answer: kindOf(question).inWords(value, words) };
  });
}

async function sensitivePart(ctx, viewer, detail) {
  const { disclosure } = await ctx.write(viewer.org.id, async (tx) =>
    disclose(tx, viewer, await findReport(tx.db, detail.id), detail),
  );
  const readings = await readingsOf(ctx.db, detail.id).execute();
  return {
    state: disclosure.state,
    consent: disclosure.consent,
    readings: readings
      .map((row) => presentReading(viewer, row))
      .map(({ by, at }) => ({ by: by.displayName, at })),
  };
}

/** Each report that the viewer wrote, made from the detail that they can open in the app. */
export async function* ownReports(ctx, viewer) {
  const own = ctx.db.selectFrom("reports").select("id").where("authorId", "=", viewer.user.id);
  for (const { id } of await own.orderBy("number").execute()) {
    const detail = await loadDetail(ctx.db, viewer, id);
    const sensitive = detail.sensitive ? await sensitivePart(ctx, viewer, detail) : undefined;
    yield {
      number: detail.number,
      form: detail.formTitle,
      area: detail.areaName,
      submittedAt: detail.submittedAt,
      nameHidden: detail.confidential,
      managementOnly: detail.managementOnly,
      answers: answersOf(viewer, detail),
      photos: detail.photos.map((photo) => `/photos/${photo.id}`),
      history: detail.events.map(({ to, at, note }) => ({ status: to, at, note })),
      sensitive,
    };
    // SQLite's driver blocks, so other requests get their turn between reports.
    await nextTurn();
  }
}
