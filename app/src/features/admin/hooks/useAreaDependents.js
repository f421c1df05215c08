import { useQuery } from "@tanstack/react-query";
import { fetchAreaDependents } from "../api/areaDependents";

/** It is read just before a decision, so no earlier answer is kept. */
export const useAreaDependents = (areaId) =>
  useQuery({
    queryKey: ["areas", areaId, "dependents"],
    queryFn: () => fetchAreaDependents(areaId),
    gcTime: 0,
    meta: { persist: false },
  });
