import { useQuery } from "@tanstack/react-query";
import { useWrite } from "../../../hooks/useWrite";
import { fetchResponseTimes, saveResponseTimes } from "../api/notifications";

const queryKey = ["responseTimes"];

export const useResponseTimes = () =>
  useQuery({ queryKey, queryFn: fetchResponseTimes, staleTime: 60_000 });

export const useSaveResponseTimes = () => useWrite(saveResponseTimes, { changes: queryKey });
