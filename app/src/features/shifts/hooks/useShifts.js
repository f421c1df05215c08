import { useQuery } from "@tanstack/react-query";
import { namedOption } from "../../areas";
import { fetchShifts } from "../api/shifts";

export const useShifts = () =>
  useQuery({ queryKey: ["shifts"], queryFn: fetchShifts, staleTime: 30_000 });

/** The shifts as choices. An organisation that has none shows no field for them. */
export const useShiftOptions = () => (useShifts().data ?? []).map(namedOption);
