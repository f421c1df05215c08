import { useQuery } from "@tanstack/react-query";
import { fetchAreas } from "../../api/organisation";

/** Every work area, retired ones included. */
export const useAreas = () =>
  useQuery({ queryKey: ["areas"], queryFn: fetchAreas, staleTime: 30_000 });
