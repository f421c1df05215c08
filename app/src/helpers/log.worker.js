/* The log is in localStorage, which a service worker cannot reach. */
export function logError() {}
export function clearLog() {}
