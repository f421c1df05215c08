import { reportFilter } from "@osr/domain/reports";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useDebounced } from "../../../hooks/useDebounced";
import { useReportCounts, useReports, useReportsAhead } from "../../reports";

/** The statuses under each segment; "all" does not narrow them. */
export const SEGMENTS = {
  new: ["submitted"],
  open: ["in_review", "action_planned"],
  resolved: ["resolved"],
  all: undefined,
};

const FILTERS = [
  "handler",
  "templateId",
  "siteId",
  "areaId",
  "category",
  "severity",
  "status",
  "overdue",
];
const eachFilter = (valueOf) => Object.fromEntries(FILTERS.map((name) => [name, valueOf(name)]));

/** What a mistyped address holds is ignored, since no chip could show it or take it off. */
const filtersIn = (params) =>
  eachFilter((name) => [reportFilter.shape[name].safeParse(params[name]).data].flat()[0]);

/**
 * The Inbox's segment, search and filters, and the reports and counts that they give. All but the
 * search, whose words should stay out of the browser's history, live in the address.
 */
export function useInbox() {
  const { setParams } = useNavigation();
  const { params = {} } = useRoute();
  const [segmentOfSearch, setSegmentOfSearch] = useState("all");
  const [search, setSearch] = useState("");
  const typed = useDebounced(search.trim());
  const q = search.trim() && typed;
  const filters = filtersIn(params);
  const chosen = Object.hasOwn(SEGMENTS, params.segment) ? params.segment : "new";

  // A search looks in every status at first, and leaves the segment as it was for afterwards.
  const segment = q ? segmentOfSearch : chosen;
  const show = q ? setSegmentOfSearch : (name) => setParams({ segment: name });
  const { status, ...narrowing } = filters;
  const counts = useReportCounts({ inbox: true, ...narrowing }).data;
  const list = useReports({
    inbox: true,
    ...narrowing,
    status: status ? [status] : SEGMENTS[segment],
    q,
  });
  useReportsAhead(segment === "new" && !q ? list.data?.pages[0].items : undefined);

  function setFilter(name, value) {
    setParams({ [name]: value ? String(value) : undefined });
    if (value && name === "siteId") setParams({ areaId: undefined });
    if (value && name === "status") show("all");
    if (value === "me" && segment === "new") show("open");
    if (value && name === "overdue" && !status) show("open");
  }

  return {
    list,
    segment,
    search,
    filters,
    filterCount: Object.values(filters).filter(Boolean).length,
    searching: Boolean(q),
    countOf: (name) =>
      counts && !q ? SEGMENTS[name]?.reduce((sum, each) => sum + counts[each], 0) : undefined,
    setFilter,
    clearFilters: () => setParams(eachFilter(() => undefined)),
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
