import { useQuery } from "@tanstack/react-query";
import { ApiError } from "../api/errors";

function throwOffline(cause) {
  throw cause.name === "AsyncRequireError" ? new ApiError("offline", { cause }) : cause;
}

/** A query for code that the web app downloads on demand. React.lazy could not retry a failure. */
export const useModule = (name, load) =>
  useQuery({
    queryKey: ["module", name],
    queryFn: () => load().catch(throwOffline),
    staleTime: "static",
    structuralSharing: false,
    meta: { persist: false },
  });
