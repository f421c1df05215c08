import { keepPreviousData, replaceEqualDeep } from "@tanstack/react-query";
import { api } from "./client";

const LONGEST_PAGE = 100;

/** Every item of a list that is short by nature, such as areas. */
export async function fetchEveryPage(url, pageSchema, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(url, pageSchema, {
      params: { ...params, limit: LONGEST_PAGE, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/*
 * To reload a list, react-query asks for each of its pages in turn. Only the first page and those
 * in view go to the server. The others are kept and marked `outdated`, and PagedList reloads again
 * when one comes into view. This works because a cursor holds the sort values of the row before its
 * page, so any page can be fetched without the earlier ones.
 */
const inView = new WeakSet();

/**
 * Marks these pages as in view, so that reloads fetch them, until the returned function is called.
 */
export function holdInView(pages) {
  pages.forEach((page) => inView.add(page));
  return () => pages.forEach((page) => inView.delete(page));
}

const isSameList = (one, other) =>
  one.length === other.length && one.every((item, index) => item === other[index]);

/**
 * Rows that have not changed stay the same objects even if they moved, so they are not redrawn. So
 * does a page in which nothing has changed.
 */
function reuseRows(page, old) {
  const known = new Map(old?.items.map((item) => [item.id, item]));
  const items = page.items.map((item) => replaceEqualDeep(known.get(item.id), item));
  if (old && isSameList(items, old.items))
    return replaceEqualDeep(old, { ...page, items: old.items });
  return { ...page, items };
}

/**
 * Spread into useInfiniteQuery. `fetchPage(params, signal)` gets the `cursor` and `limit` of any
 * page but the first. Old rows stay while a filter loads.
 */
export const pagedBy = (fetchPage) => ({
  async queryFn({ client, queryKey, pageParam, signal }) {
    const { index = 0, cursor } = pageParam ?? {};
    const old = client.getQueryData(queryKey)?.pages[index];
    if (index > 0 && old && !inView.has(old)) return { ...old, outdated: true };
    return reuseRows(await fetchPage(cursor ? { cursor, limit: LONGEST_PAGE } : {}, signal), old);
  },
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }, pages) =>
    nextCursor ? { index: pages.length, cursor: nextCursor } : undefined,
  structuralSharing: (old, data) => (old && isSameList(old.pages, data.pages) ? old : data),
  placeholderData: keepPreviousData,
});
