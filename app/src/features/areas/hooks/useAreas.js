import { useQuery } from "@tanstack/react-query";
import { useWrite } from "../../../hooks/useWrite";
import { fetchAreas, saveArea } from "../api/areas";

/** Every work area, retired ones included. */
export const useAreas = () =>
  useQuery({ queryKey: ["areas"], queryFn: fetchAreas, staleTime: 30_000 });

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
    changes: ["areas", "me"],
    amend: (saved) => saveArea({ ...saved.changes, id: saved.id }),
  });
