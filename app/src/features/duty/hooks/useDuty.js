import { useQuery } from "@tanstack/react-query";
import { useForChosen } from "../../../hooks/useChoice";
import { useWrite } from "../../../hooks/useWrite";
import {
  addCover,
  endCover,
  fetchCovers,
  fetchHandlers,
  fetchWorkload,
  handOver,
} from "../api/duty";

export const useHandlers = () => useQuery({ queryKey: ["handlers"], queryFn: fetchHandlers });

export const useCovers = () => useQuery({ queryKey: ["covers"], queryFn: fetchCovers });
export const useAddCover = () => useWrite(addCover, { changes: ["covers", "me"] });
export const useEndCover = () => useWrite(endCover, { changes: ["covers", "me"] });

export const useWorkload = (userId) =>
  useQuery({
    queryKey: ["workload", userId],
    queryFn: () => fetchWorkload(userId),
    meta: { persist: false },
    staleTime: 0,
  });

const WORK = ["actions", "training", "reports"];

export const useHandOver = (user) => useWrite((toId) => handOver(user, toId), { changes: WORK });
export const useHandOverChosen = (choice) => useForChosen(choice, handOver, WORK);
