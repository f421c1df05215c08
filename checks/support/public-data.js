import { existsSync, readFileSync } from "node:fs";

/* Public safety records, with totals that were computed independently. They are not ours to ship. */

const FOLDER = process.env.OSR_PUBLIC_DATA ?? `${import.meta.dirname}/../../../shared/data`;

export const publicDataMissing =
  !existsSync(`${FOLDER}/expected.json`) && `NOT RUN: there is no ${FOLDER}`;

export const readPublicData = (name) => readFileSync(`${FOLDER}/${name}`);
