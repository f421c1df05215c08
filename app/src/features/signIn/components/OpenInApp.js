/** Only a browser has an app to hand over to. */
export const OpenInApp = () => null;
