import { STARTERS } from "@osr/domain/forms";
import { prepared } from "../db/prepared.js";

/** An organisation's forms at their latest version, without the internal ones that hold imports. */
export const currentTemplates = (db, orgId) =>
  db
    .selectFrom("templates")
    .innerJoin("templateVersions", (join) =>
      join
        .onRef("templateId", "=", "templates.id")
        .onRef("templateVersions.version", "=", "templates.version"),
    )
    .select(["templates.id", "orgId", "templates.version", "active", "starter", "language"])
    .select(["title", "description", "category", "managementOnly", "sensitive", "questions"])
    .where("orgId", "=", orgId)
    .where((eb) => eb.or([eb("starter", "is", null), eb("starter", "in", STARTERS)]));

export const findTemplate = (db, orgId, id) =>
  currentTemplates(db, orgId).where("templates.id", "=", id).executeTakeFirst();

/** Each form that is for management only today: its `id`, and whether it is `sensitive`. */
export const managementForms = prepared((db, orgId) =>
  currentTemplates(db, orgId)
    .clearSelect()
    .select(["templates.id", "sensitive"])
    .where("managementOnly", "=", true),
);
