import { useQuery } from "@tanstack/react-query";
import { fetchMembers } from "../../api/organisation";

/** Every active member, for choosing a person. */
export const useMembers = () =>
  useQuery({ queryKey: ["members"], queryFn: fetchMembers, staleTime: 30_000 });
