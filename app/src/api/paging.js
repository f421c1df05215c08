import { keepPreviousData } from "@tanstack/react-query";
import { api } from "./client";

/** Every item of a list that is short by nature, such as areas. */
export async function fetchEveryPage(url, pageSchema, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(url, pageSchema, { params: { ...params, limit: 100, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Spread into useInfiniteQuery; `pageParam` is then the cursor. Old rows stay while a filter loads. */
export const cursorPaging = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  placeholderData: keepPreviousData,
};
