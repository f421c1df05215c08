import { PASS_COOKIE } from "@osr/domain/accounts";

const SIGNED_OUT = `${PASS_COOKIE}=ended`;
const cookies = () => document.cookie.split("; ");

// The session is in the server's two cookies and the access token in memory, so nothing is stored.
export const tokenStore = {
  /** Added to sign-in requests. */
  delivery: { cookie: true },
  load: async () => ({}),
  save: async () => {},
  /** Only the server can remove the HttpOnly cookie, but that is of no use without the pass. */
  async clear() {
    if (!cookies().some((cookie) => cookie.startsWith(`${PASS_COOKIE}=`))) return;
    document.cookie = `${SIGNED_OUT}; Path=/; SameSite=Strict; Max-Age=${90 * 24 * 60 * 60}`;
  },
  hasRemains: () => cookies().includes(SIGNED_OUT),
};
