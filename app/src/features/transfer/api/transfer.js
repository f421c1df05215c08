import { pageOf } from "@osr/domain/fields";
import {
  fileColumns,
  importProgress,
  importResult,
  importReview,
  pastImport,
} from "@osr/domain/transfer";
import { api } from "../../../api/client";
import { fetchEveryPage } from "../../../api/paging";

// A large file takes minutes to send and to import, and a large register to fetch.
const timeout = 15 * 60_000;

/** Sends a file's bytes, with `params` in the query. */
export const upload = (url, bytes, schema, params) =>
  api.post(url, bytes, schema, {
    params,
    timeout,
    headers: { "Content-Type": "application/octet-stream" },
  });

const inQuery = ({ words, keep, ...rest }) => ({
  ...rest,
  words: JSON.stringify(words),
  keep: JSON.stringify(keep),
});

export const readColumns = (bytes, params) =>
  upload("/imports/columns", bytes, fileColumns, params);

export const reviewImport = (bytes, choices) =>
  upload("/imports/review", bytes, importReview, inQuery(choices));

export const importReports = (bytes, choices) =>
  upload("/imports/reports", bytes, importResult, inQuery(choices));

export const fetchImportProgress = (id) => api.get(`/imports/${id}`, importProgress);

export const fetchImports = () => fetchEveryPage("/imports", pageOf(pastImport));

export const undoImport = (id) => api.delete(`/imports/${id}`, null, { timeout });

export const fetchExport = (kind, format, params) =>
  api.bytes(`/exports/${kind}.${format}`, { params, timeout });
