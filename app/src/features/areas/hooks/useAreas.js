import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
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

export function useSaveArea() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveArea,
    onSuccess: () => client.invalidateQueries({ queryKey: ["areas"] }),
  });
}
