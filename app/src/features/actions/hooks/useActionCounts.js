import { useQuery } from "@tanstack/react-query";
import { fetchActionCounts } from "../api/actions";

/** `data.all` is null unless `handled` asks for it. */
export const useActionCounts = ({ handled = false } = {}) =>
  useQuery({
    queryKey: ["actions", "counts", handled],
    queryFn: () => fetchActionCounts({ handled }),
  });
