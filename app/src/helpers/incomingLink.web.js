/** In a browser the navigator starts from the address bar. */
export function startAt(path) {
  history.replaceState(null, "", `/app/${path}`);
}

export const takeLink = () => location.href;

export const forgetLink = () => startAt("");
