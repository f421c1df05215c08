import { LRUCache } from "lru-cache";

// A version never changes, so no process can hold a stale one.
const versions = new LRUCache({
  max: 500,
  maxSize: 4 * 1024 * 1024,
  sizeCalculation: (form) => JSON.stringify(form).length,
});

/** A form as it was in one version, retired or not; undefined if the organisation has none such. */
export async function findTemplateVersion(db, orgId, id, version) {
  const key = `${orgId} ${id} ${version}`;
  if (!versions.has(key)) {
    const found = await db
      .selectFrom("templateVersions")
      .innerJoin("templates", "templates.id", "templateId")
      .select(["id", "orgId", "templateVersions.version"])
      .select(["title", "description", "category", "managementOnly", "sensitive", "questions"])
      .where("id", "=", id)
      .where("orgId", "=", orgId)
      .where("templateVersions.version", "=", version)
      .executeTakeFirst();
    versions.set(key, found);
    return found;
  }
  return versions.get(key);
}
