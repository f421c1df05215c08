import { createTable } from "../columns.js";

export const up = (db) =>
  createTable(db, "allowances", { key: "key", period: "key", bytes: "bigint" }, ["key"]);
