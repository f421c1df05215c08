import { can } from "@osr/domain/access";
import { id, pageOf } from "@osr/domain/fields";
import {
  newTemplate,
  starterChoice,
  starterLanguage,
  STARTERS,
  starterSummary,
  template,
  templateEdit,
  templateQuery,
} from "@osr/domain/forms";
import { z } from "zod";
import { bytesOf, pageSizeOf } from "../db/by-bytes.js";
import { readCursor, toPage } from "../http/paging.js";
import { idParams } from "../http/schemas.js";
import { addEventQuestions } from "./event-questions.js";
import { currentTemplates } from "./queries.js";
import { addStarter, addTemplate, editTemplate, setTemplateActive } from "./service.js";
import { starterForm } from "./starters.js";

const config = { access: "manageForms" };

/** Only management is offered the form for findings. Its reports are read like any other. */
const isNoFinding = (eb) => eb("starter", "is", null).or("starter", "!=", "finding");

export default async function templateRoutes(app) {
  const { ctx } = app;
  const adding =
    (add) =>
    async ({ org, body }, reply) => {
      const { added, form } = await ctx.write(org.id, (tx) => add(tx, body));
      return reply.code(added ? 201 : 200).send(form);
    };

  app.get(
    "/templates",
    {
      schema: {
        summary: "The forms, oldest first; managers and admins also get retired ones and Finding",
        querystring: templateQuery,
        response: { 200: pageOf(template) },
      },
    },
    async ({ org, user, query: { limit, cursor } }) => {
      const after = readCursor(cursor, z.tuple([id]));
      const forms = currentTemplates(ctx.db, org.id)
        .$if(!can(user, "manageSchedules"), (query) => query.where("active", "=", true))
        .$if(Boolean(user.guestKey), (query) => query.where("sensitive", "=", false))
        .$if(!can(user, "recordFindings"), (query) => query.where(isNoFinding))
        .$if(Boolean(after), (query) => query.where("templates.id", ">", after[0]))
        .orderBy("templates.id");
      const sizes = forms.clearSelect().select(bytesOf("questions").as("bytes")).limit(limit);
      const size = pageSizeOf(await sizes.execute());
      return toPage(await forms.limit(size + 1).execute(), size, (row) => [row.id]);
    },
  );

  app.post(
    "/templates",
    {
      config,
      schema: {
        summary: "Add a form; 200 if its clientId has been sent before",
        body: newTemplate,
        response: { 200: template, 201: template },
      },
    },
    adding(addTemplate),
  );

  app.get(
    "/templates/starters",
    {
      config,
      schema: {
        summary: "The ready-made forms",
        querystring: starterLanguage,
        response: { 200: pageOf(starterSummary) },
      },
    },
    async ({ query }) => ({
      items: STARTERS.map((starter) => ({ starter, ...starterForm(starter, query.language) })),
      nextCursor: null,
    }),
  );

  app.post(
    "/templates/starters",
    {
      config,
      schema: {
        summary: "Add a ready-made form; 200 if it is there already",
        body: starterChoice,
        response: { 200: template, 201: template },
      },
    },
    adding(addStarter),
  );

  const ofOneForm = (summary, more) => ({
    config,
    schema: { summary, params: idParams, response: { 200: template }, ...more },
  });

  app.put(
    "/templates/:id",
    ofOneForm("Save a new version of a form", { body: templateEdit }),
    ({ org, params, body }) => ctx.write(org.id, (tx) => editTemplate(tx, params.id, body)),
  );

  app.delete("/templates/:id", ofOneForm("Retire a form; its versions stay"), ({ org, params }) =>
    ctx.write(org.id, (tx) => setTemplateActive(tx, params.id, false)),
  );

  app.post(
    "/templates/:id/event-questions",
    ofOneForm("Add the questions on injury and date to an earlier incident form", {
      body: starterLanguage,
    }),
    ({ org, params, body }) => ctx.write(org.id, (tx) => addEventQuestions(tx, params.id, body)),
  );

  app.post("/templates/:id/restore", ofOneForm("Offer a retired form again"), ({ org, params }) =>
    ctx.write(org.id, (tx) => setTemplateActive(tx, params.id, true)),
  );
}
