import { createIndex } from "../columns.js";

export const up = (db) =>
  createIndex(db, "reports", ["authorId", "fixWorked"], { whereSet: "fixWorked" });
