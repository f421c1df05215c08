/** It is the browser that decides when its service worker is online. */
export function noteOutcome() {}
