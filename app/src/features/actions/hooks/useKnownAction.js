import { useQueryClient } from "@tanstack/react-query";

/** Query options that start an action from a list or report that held it, so it opens offline. */
export function useKnownAction(id) {
  const client = useQueryClient();
  const dataOf = (queryKey) =>
    client.getQueriesData({ queryKey }).flatMap(([, data]) => data ?? []);
  function initialData() {
    const listed = dataOf(["actions", "list"]).flatMap((list) => list.pages);
    const found = [
      ...listed.flatMap((page) => page.items),
      ...dataOf(["reports", "detail"]).flatMap((report) => report.actions),
    ].find((action) => action.id === id);
    return found && { ...found, photos: [] };
  }
  return { initialData, initialDataUpdatedAt: 0 };
}
