import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchAreas, saveArea } from "../../api/organisation";

/** Every work area, retired ones included. */
export const useAreas = () =>
  useQuery({ queryKey: ["areas"], queryFn: fetchAreas, staleTime: 30_000 });

/** A function from area ids to their names. */
export function useAreaNames() {
  const { data: areas = [] } = useAreas();
  return (ids) => areas.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}

export function useSaveArea() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: saveArea,
    onSuccess: () => client.invalidateQueries({ queryKey: ["areas"] }),
  });
}
