// The refresh token is in an HttpOnly cookie and the access token in memory, so nothing is stored.
export const tokenStore = {
  /** Added to sign-in requests. */
  delivery: { cookie: true },
  load: async () => ({}),
  save: async () => {},
  clear: async () => {},
};
