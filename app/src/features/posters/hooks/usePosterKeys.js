import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMe } from "../../../hooks/useMe";
import { completePosters, fetchPosters, withdrawPosters } from "../api/posters";

const queryKey = ["posters"];

const keysByArea = (posters) => Object.fromEntries(posters.map(({ areaId, key }) => [areaId, key]));

function usePostersChange(mutationFn) {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => client.invalidateQueries({ queryKey }) });
}

/**
 * The posters' `keys` by area, which are none while guest reports are off. `keysFor(areas)` gives
 * them for printing, after making those that are missing.
 */
export function usePosterKeys() {
  const { guestReports } = useMe().org;
  const { data = [] } = useQuery({ queryKey, queryFn: fetchPosters, enabled: guestReports });
  const completing = usePostersChange(completePosters);
  return {
    keys: guestReports ? keysByArea(data) : {},
    keysFor: async (areas) => (guestReports ? keysByArea(await completing.mutateAsync(areas)) : {}),
  };
}

export const useWithdrawPosters = () => usePostersChange(withdrawPosters);
