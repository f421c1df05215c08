import { parse } from "csv-parse/sync";

/** An export's rows, by heading. */
export const exported = async (client, path = "reports.csv", headers = {}, delimiter = ",") =>
  parse(await client.get(`/exports/${path}`, undefined, headers), {
    bom: true,
    columns: true,
    delimiter,
  });

export const upload = (client, file, query) =>
  client.send("POST", `/imports/reports?${new URLSearchParams(query)}`, Buffer.from(file));
