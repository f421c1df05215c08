import { useQuery } from "@tanstack/react-query";
import { fetchNotice } from "../api/consent";

/** The privacy notice: the latest, or that `version`. Version 0 has not been published. */
export const useNotice = ({ version, enabled } = {}) =>
  useQuery({
    queryKey: version ? ["privacyNotice", version] : ["privacyNotice"],
    queryFn: () => fetchNotice(version),
    enabled,
  });
