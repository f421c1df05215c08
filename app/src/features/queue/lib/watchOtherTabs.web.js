/** Calls `onWrite(key)` for what another tab stores. Returns a function that stops it. */
export function watchOtherTabs(onWrite) {
  const listener = ({ key }) => onWrite(key);
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
