/** Only a browser has a title for the page. */
export function setPageTitle() {}
