import { posterPlace } from "@osr/domain/guests";
import { api } from "../../../api/client";
import { send } from "../../../api/transport";

export const fetchPosterPlace = ({ server, key }) =>
  send({ server, url: "/auth/guest", params: { key }, schema: posterPlace });

export const moveToPoster = (key) => api.put("/me/poster", { key }, null);
