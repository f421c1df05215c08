import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ApiError } from "../api/errors";
import { reloadIfReplaced } from "../helpers/newRelease";
import { whenIdle } from "../helpers/whenIdle";
import { useOnline } from "./useOnline";

/**
 * Code that the web app downloads apart from the rest; `download` is a function with its `import()`.
 * `load()` starts that. `code` is what it exports once it is here, and `arrival` a promise of that.
 */
export function lateModule(name, download) {
  let announce;
  const late = {
    name,
    code: undefined,
    arrival: new Promise((resolve) => (announce = resolve)),
    async load() {
      late.code ??= await download();
      announce(late.code);
      return late.code;
    },
  };
  return late;
}

async function recover(cause) {
  if (cause.name !== "AsyncRequireError") throw cause;
  await reloadIfReplaced().catch(() => {});
  throw new ApiError("offline", { cause });
}

const moduleQuery = (late) => ({
  queryKey: ["module", late.name],
  queryFn: () => late.load().catch(recover),
  initialData: late.code,
  staleTime: "static",
  structuralSharing: false,
  meta: { persist: false },
});

/** A query for a `lateModule`. React.lazy could not retry a failure. */
export const useModule = (late) => useQuery(moduleQuery(late));

/**
 * Downloads a `lateModule` once the screen is drawn, and tries again on reconnecting. A failure
 * shows only when something needs the code.
 */
export function useModuleAhead(late) {
  const client = useQueryClient();
  const online = useOnline();
  useEffect(() => {
    const fillQuery = () => client.prefetchQuery(moduleQuery(late));
    return whenIdle(() => late.load().then(fillQuery, () => {}));
  }, [client, online, late]);
}
