/** In a browser, the phone's own camera app scans a slip and opens its link. */
export const SlipScanner = () => null;
