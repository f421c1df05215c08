import { useIsFetching, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { toast } from "../../../components";
import { sharePicture } from "../lib/sharePicture";

/** `share` hands on the view that holds `ref` as a picture. It is `busy` while its photos load. */
export function useShareEntry(name) {
  const ref = useRef(null);
  const loading = useIsFetching({ queryKey: ["photos"] }) > 0;
  const sharing = useMutation({ mutationFn: () => sharePicture(ref, name), onError: toast.error });
  return { ref, share: sharing.mutate, busy: loading || sharing.isPending };
}
