import { useState } from "react";
import { useDebounced } from "../useDebounced";
import { useReportCounts, useReports } from "./useReports";

/** The statuses under each segment; "all" does not narrow them. */
export const SEGMENTS = {
  new: ["submitted"],
  open: ["in_review", "action_planned"],
  resolved: ["resolved"],
  all: undefined,
};

export const useNewReportCount = () => useReportCounts({ inbox: true }).data?.submitted ?? 0;

/** The Inbox's segment, search and filters, and the reports and counts that they give. */
export function useInbox() {
  const [segment, setSegment] = useState("new");
  const [segmentOfSearch, setSegmentOfSearch] = useState("all");
  const [search, setSearch] = useState("");
  const [filters, setFilters] = useState({});
  const typed = useDebounced(search.trim());
  const q = search.trim() && typed;

  // A search looks in every status at first, and leaves the segment as it was for afterwards.
  const [shown, show] = q ? [segmentOfSearch, setSegmentOfSearch] : [segment, setSegment];
  const { status, ...narrowing } = filters;
  const counts = useReportCounts({ inbox: true, ...narrowing }).data;
  const list = useReports({
    inbox: true,
    ...narrowing,
    status: status ? [status] : SEGMENTS[shown],
    q,
  });

  function setFilter(name, value) {
    setFilters((old) => ({ ...old, [name]: value || undefined }));
    if (value && name === "status") show("all");
    if (value && name === "overdue" && !status) show("open");
  }

  return {
    list,
    segment: shown,
    search,
    filters,
    filterCount: Object.values(filters).filter(Boolean).length,
    searching: Boolean(q),
    countOf: (name) =>
      counts && !q ? SEGMENTS[name]?.reduce((sum, each) => sum + counts[each], 0) : undefined,
    setFilter,
    clearFilters: () => setFilters({}),
    setSegment(name) {
      setFilter("status", undefined);
      show(name);
    },
    setSearch(text) {
      setSearch(text);
      if (!text) setSegmentOfSearch("all");
    },
  };
}
