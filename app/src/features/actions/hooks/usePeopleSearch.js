import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { matchesSearch } from "../../../helpers/search";
import { useDebounced } from "../../../hooks/useDebounced";
import { findMembers } from "../api/actions";

const LONGEST_SEARCH = 100;

const useMatches = (filter, enabled = true) =>
  useQuery({
    queryKey: ["members", "matches", filter],
    queryFn: ({ signal }) => findMembers(filter, signal),
    placeholderData: keepPreviousData,
    meta: { persist: !filter.q },
    enabled,
  });

/**
 * People to choose from: those in `first`, then the area's, then the rest. The server searches,
 * since there may be thousands; what is already loaded is searched at once, and offline.
 */
export function usePeopleSearch(first, { areaId, courseId }) {
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim().slice(0, LONGEST_SEARCH));
  const queries = [
    useMatches({ areaId }, Boolean(areaId)),
    useMatches({ courseId }),
    useMatches({ courseId, q }, Boolean(q)),
  ];
  const loaded = queries.flatMap((query) => query.data ?? []);
  // A Map keeps a person's first place and last record, which is the one with their role.
  const people = new Map([...first, ...loaded].map((person) => [person.id, person]));
  return {
    people: [...people.values()].filter((person) => matchesSearch(person.displayName, search)),
    onSearch: setSearch,
    error: queries.find((query) => query.isLoadingError)?.error,
  };
}
