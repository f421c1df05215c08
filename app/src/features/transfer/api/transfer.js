import { fileColumns, importProgress, importResult } from "@osr/domain/transfer";
import { api } from "../../../api/client";

// A large file takes minutes to send and to import, and a large register to fetch.
const timeout = 15 * 60_000;

const upload = (url, bytes, schema, params) =>
  api.post(url, bytes, schema, {
    params,
    timeout,
    headers: { "Content-Type": "application/octet-stream" },
  });

export const readColumns = (bytes, params) =>
  upload("/imports/columns", bytes, fileColumns, params);

export const importReports = (bytes, params) =>
  upload("/imports/reports", bytes, importResult, params);

export const fetchImportProgress = (id) => api.get(`/imports/${id}`, importProgress);

export const fetchExport = (kind, params) => api.bytes(`/exports/${kind}.csv`, { params, timeout });
