import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after } from "node:test";
import { parse } from "csv-parse/sync";
import { strFromU8, unzipSync } from "fflate";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

/** An export's rows, by heading. */
export const exported = async (client, path = "reports.csv", headers = {}, delimiter = ",") =>
  parse(await client.get(`/exports/${path}`, undefined, headers), {
    bom: true,
    columns: true,
    delimiter,
  });

export const sheetXml = (workbook) => strFromU8(unzipSync(workbook)["xl/worksheets/sheet1.xml"]);

export const upload = (client, file, query) =>
  client.send("POST", `/imports/reports?${new URLSearchParams(query)}`, Buffer.from(file));

/** The reply to an import that must succeed. */
export async function imported(client, file, query) {
  const { status, body } = await upload(client, file, query);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** A server for all the tests of a file, and a function that makes a new organisation on it. */
export async function sharedServer() {
  const server = await startServer(null, { at: "2026-06-15T15:00:00Z" });
  after(server.close);
  return { server, newPlant: () => createPlant(server, { domain: `${randomUUID()}.example` }) };
}
