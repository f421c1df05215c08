import { useIsFetching, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

const ROOM_ABOVE = 96;

const NOTHING = { predicate: () => false };
const partsOf = (id) => ({ predicate: ({ queryKey }) => queryKey.includes(id) });

/**
 * Gives refs for a report's scroll view and its latest comment, and if `wanted` scrolls to that
 * comment. It follows it until the report has loaded, since what arrives above pushes it down.
 */
export function useLatestComment(id, report, wanted) {
  const client = useQueryClient();
  const scroll = useRef(null);
  const comment = useRef(null);
  const following = useRef(wanted);
  const loading = useIsFetching(wanted ? partsOf(id) : NOTHING);
  useEffect(() => {
    if (!following.current || !comment.current) return;
    following.current = client.isFetching(partsOf(id)) > 0;
    comment.current.measureLayout(scroll.current.getInnerViewRef(), (x, y) =>
      scroll.current?.scrollTo({ y: y - ROOM_ABOVE, animated: false }),
    );
  }, [client, id, report, loading]);
  return [scroll, comment];
}
