import { useQuery } from "@tanstack/react-query";
import { useMe } from "../../../hooks/useMe";
import { fetchSites } from "../api/sites";
import { namedOption } from "../lib/areaOptions";
import { emergencyAt, ownSitesOf } from "../lib/sites";
import { useAreaNames, useAreas } from "./useAreas";

export const useSites = () =>
  useQuery({ queryKey: ["sites"], queryFn: fetchSites, staleTime: 30_000 });

/** A function from site ids to their names. */
export function useSiteNames() {
  const sites = (useAreas().data ?? []).flatMap(({ site }) => site ?? []);
  return (ids) => ids.flatMap((id) => sites.find((site) => site.id === id)?.name ?? []);
}

/** A function from a user to the names of the sites and the areas that they were given. */
export function usePlacesOf() {
  const [siteNames, areaNames] = [useSiteNames(), useAreaNames()];
  return ({ siteIds = [], areaIds }) => [...siteNames(siteIds), ...areaNames(areaIds)];
}

/** The sites to filter a reach by. There are none unless choosing one could narrow it. */
export function useSiteOptions({ areaIds }) {
  const areas = (useAreas().data ?? []).filter(({ id }) => areaIds?.includes(id) ?? true);
  const sites = new Map(areas.map(({ siteId, site }) => [siteId, site]));
  if (sites.size < 2) return [];
  return [...sites.values()].filter(Boolean).map(namedOption);
}

/**
 * The emergency number and instruction for an area, or with no area for the person's only site.
 * They come with the list of areas, which the device keeps for reporting offline.
 */
export function useEmergency(areaId) {
  const { user, org } = useMe();
  const areas = useAreas().data ?? [];
  const own = ownSitesOf(user, areas);
  const site = areaId ? areas.find(({ id }) => id === areaId)?.site : own.length === 1 && own[0];
  return emergencyAt(site, org);
}
