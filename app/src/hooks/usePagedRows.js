import { useCallback, useEffect, useMemo, useState } from "react";
import { holdInView } from "../api/paging";

// The view is followed in steps of this many rows, with one step to spare on either side.
const STEP = 10;
const NO_PAGES = [];

/**
 * A row that moved between two requests can be on two pages. It is shown where the newer page has
 * it.
 */
function rowsOf(pages, keyOf) {
  const rows = new Map();
  for (const { items, outdated } of pages) {
    for (const item of items) {
      const key = keyOf(item);
      if (!outdated) rows.delete(key);
      if (!rows.has(key)) rows.set(key, item);
    }
  }
  return [...rows.values()];
}

/** The rows of a `pagedBy` query, or `items` in their place. Keeps those in view up to date. */
export function usePagedRows(query, items, keyOf) {
  const { data, refetch } = query;
  const pages = data?.pages ?? NO_PAGES;
  const rows = useMemo(() => rowsOf(items ? [{ items }] : pages, keyOf), [items, pages, keyOf]);

  const [from, setFrom] = useState(0);
  const [to, setTo] = useState(2 * STEP);
  const [atTop, setAtTop] = useState(true);
  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.length === 0) return;
    setAtTop(viewableItems[0].index === 0);
    const stepOf = ({ index }) => Math.floor(index / STEP);
    setFrom(Math.max(0, stepOf(viewableItems[0]) - 1) * STEP);
    setTo((stepOf(viewableItems.at(-1)) + 2) * STEP);
  }, []);

  const inView = useMemo(() => {
    const keys = new Set(rows.slice(from, to).map(keyOf));
    const shows = (page) => page.items.some((item) => keys.has(keyOf(item)));
    // With `items` filtered from the pages, one that shows nothing now may hold a row after a change.
    const first = from > 0 ? Math.max(0, pages.findIndex(shows)) : 0;
    return pages.slice(first, to < rows.length ? pages.findLastIndex(shows) + 1 : undefined);
  }, [rows, from, to, pages, keyOf]);
  useEffect(() => holdInView(inView), [inView]);

  // `isFetching` comes last, since whoever has read it is redrawn as each reload begins and ends.
  const due = inView.some((page) => page.outdated) && !query.isError && !query.isFetching;
  useEffect(() => {
    if (due) refetch({ cancelRefetch: false });
  }, [due, inView, refetch]);

  return { rows, atTop, onViewableItemsChanged };
}
