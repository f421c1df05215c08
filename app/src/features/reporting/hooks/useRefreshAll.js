import { useQueryClient } from "@tanstack/react-query";

export function useRefreshAll() {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}
