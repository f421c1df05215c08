import { useQuery } from "@tanstack/react-query";
import { ApiError } from "../api/errors";
import { reloadIfReplaced } from "../helpers/newRelease";

async function recover(cause) {
  if (cause.name !== "AsyncRequireError") throw cause;
  await reloadIfReplaced().catch(() => {});
  throw new ApiError("offline", { cause });
}

/** A query for code that the web app downloads on demand. React.lazy could not retry a failure. */
export const useModule = (name, load) =>
  useQuery({
    queryKey: ["module", name],
    queryFn: () => load().catch(recover),
    staleTime: "static",
    structuralSharing: false,
    meta: { persist: false },
  });
