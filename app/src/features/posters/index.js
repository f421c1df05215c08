export { ERROR_CORRECTION, posterLink, printPosters } from "./lib/printPosters";
