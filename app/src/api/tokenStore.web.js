// The refresh token is in an HttpOnly cookie and the access token in memory, so nothing is stored.
export const tokenStore = {
  /** Added to sign-in requests. */
  delivery: { cookie: true },
  load: async () => ({}),
  save: async () => {},
  clear: async () => {},
  onChangedElsewhere(key, listener) {
    const notify = (event) => event.key === key && listener();
    window.addEventListener("storage", notify);
    return () => window.removeEventListener("storage", notify);
  },
};
