import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import { fetchAreas, saveArea } from "../api/areas";
import { arrangeAreas } from "../lib/sites";

export const areasQuery = { queryKey: ["areas"], queryFn: fetchAreas, staleTime: 30_000 };

/** Every work area, retired ones included, as `arrangeAreas` gives them. */
export function useAreas() {
  const others = useTranslation("sites").t("otherAreas");
  const { user } = useMe();
  const select = useCallback((areas) => arrangeAreas(areas, user, others), [user, others]);
  return useQuery({ ...areasQuery, select });
}

/** A function from area ids to their names. */
export function useAreaNames() {
  const { data: areas = [] } = useAreas();
  return (ids) => areas.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}

/** Whether managers stand in for the area's supervisor, as far as is known. */
export const useUnsupervised = (areaId) =>
  useAreas().data?.find(({ id }) => id === areaId)?.supervised === false;

export const useSaveArea = () =>
  useWrite(saveArea, {
    changes: ["areas", "sites", "me"],
    amend: (saved) => saveArea({ ...saved.changes, id: saved.id }),
  });
