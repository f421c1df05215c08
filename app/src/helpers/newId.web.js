// Browsers offer randomUUID over HTTPS only, and a plant may serve plain HTTP on its own network.
export { v4 as newId } from "uuid";
