import { useQuery } from "@tanstack/react-query";
import { fetchMe } from "../api/me";

export const meQuery = { queryKey: ["me"], queryFn: fetchMe, staleTime: 60_000 };

/** `{ user, org }`, which every screen after sign-in can count on, offline too. */
export const useMe = () => useQuery(meQuery).data;
