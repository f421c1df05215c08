/** The sites in which a person works, or which they were given. */
export function ownSitesOf({ areaIds, siteIds = [] }, areas) {
  const own = areas.filter(
    ({ id, site }) => site && (areaIds.includes(id) || siteIds.includes(site.id)),
  );
  return [...new Map(own.map(({ site }) => [site.id, site])).values()];
}

/** Where a site leaves its number or its instruction empty, the organisation's holds. */
export const emergencyAt = (site, org) => ({
  emergencyPhone: site?.emergencyPhone || org.emergencyPhone,
  emergencyInstruction: site?.emergencyInstruction || org.emergencyInstruction,
});

/**
 * The areas as the app shows them: site by site from the person's own, each under a `group` if there
 * are sites, and with a `name` that tells it from a namesake. `ownName` is the one that was typed.
 */
export function arrangeAreas(areas, user, groupOfOthers) {
  const own = ownSitesOf(user, areas).map(({ id }) => id);
  const otherGroup = areas.some(({ site }) => site) ? groupOfOthers : undefined;
  const rankOf = ({ site }) => (site ? Number(!own.includes(site.id)) : 2);
  return areas
    .map((area) => ({
      ...area,
      name: area.label ?? area.name,
      ownName: area.name,
      group: area.site?.name ?? otherGroup,
    }))
    .sort((a, b) => rankOf(a) - rankOf(b) || (a.site?.name.localeCompare(b.site.name) ?? 0));
}
