/** A browser zooms the whole page by itself. */
export const Zoomable = ({ children }) => children;
