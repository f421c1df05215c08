import { useMutation, useQuery } from "@tanstack/react-query";
import { fetchDisclosed } from "../api/consent";

/* Sensitive answers are never saved on the device, and leave its memory with the screen. */

/** For the author, whose readings are not recorded, so that it can stay current. */
export const useOwnDisclosure = (id) =>
  useQuery({
    queryKey: ["reports", "disclosed", id],
    queryFn: () => fetchDisclosed(id),
    gcTime: 0,
    meta: { persist: false },
  });

/** For anyone else. It is no query, because only the person may decide to read again. */
export const useReading = (id) => useMutation({ mutationFn: () => fetchDisclosed(id), gcTime: 0 });
