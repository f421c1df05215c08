import { fixedServer, serverAddress } from "../../../helpers/server";

/** The query of a poster's link, or null for any other link. */
export function posterQueryIn(link) {
  const [, query] = /\/report\?([^#]*)/.exec(link ?? "") ?? [];
  const params = new URLSearchParams(query);
  return params.has("areaId") ? params : null;
}

/** The `{ server, key }` of a link that lets guests in, or null. */
export function guestPosterIn(link) {
  const query = posterQueryIn(link);
  const key = query?.get("poster");
  const server = key && (fixedServer() ?? serverAddress.safeParse(query.get("server")).data);
  return server ? { server, key } : null;
}
