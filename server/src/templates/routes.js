import { pageOf } from "@osr/domain/fields";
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
import { idParams } from "../http/schemas.js";
import { addEventQuestions } from "./event-questions.js";
import { listTemplates } from "./list.js";
import { addStarter, addTemplate, editTemplate, setTemplateActive } from "./service.js";
import { starterForm } from "./starters.js";

const config = { access: "manageForms" };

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
    ({ user, query }) => listTemplates(ctx.db, user, query),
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
