import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ApiError } from "../api/errors";
import { reloadIfReplaced } from "../helpers/newRelease";
import { useOnline } from "./useOnline";

async function recover(cause) {
  if (cause.name !== "AsyncRequireError") throw cause;
  await reloadIfReplaced().catch(() => {});
  throw new ApiError("offline", { cause });
}

const moduleQuery = (name, queryFn) => ({
  queryKey: ["module", name],
  queryFn,
  staleTime: "static",
  structuralSharing: false,
  meta: { persist: false },
});

/** A query for code that the web app downloads on demand. React.lazy could not retry a failure. */
export const useModule = (name, load) => useQuery(moduleQuery(name, () => load().catch(recover)));

/** Downloads such code while online. A failure shows only once something needs the code. */
export function useModuleAhead(name, load) {
  const client = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    load().then(
      (code) => client.prefetchQuery(moduleQuery(name, () => code)),
      () => {},
    );
  }, [client, online, name, load]);
}
