import { focusManager, useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { fetchNews, ringNews, takeUnheard } from "../lib/news";

const RINGS_WHILE_OPEN = ["urgent_report", "assignment", "comment"];
const rings = ({ kind }) => RINGS_WHILE_OPEN.includes(kind);

/** Rings for the news that should not wait until the person looks at the bell. */
export function useNews(userId, enabled) {
  const opening = useRef(true);
  async function hear() {
    // What was waiting when the app opened is on the bell.
    const silent = opening.current;
    opening.current = false;
    const news = await fetchNews();
    // While the app is out of sight, the other kinds are left for the phone's background task.
    const unheard = await takeUnheard(userId, focusManager.isFocused() ? news : news.filter(rings));
    if (!silent) await ringNews(userId, unheard.filter(rings));
    return null;
  }
  useQuery({
    queryKey: ["notifications", "news"],
    queryFn: hear,
    enabled,
    meta: { persist: false },
  });
}
