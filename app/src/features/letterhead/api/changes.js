import { letterhead } from "@osr/domain/letterhead";
import { api } from "../../../api/client";

export const saveLogo = (bytes) =>
  api.put("/letterhead/logo", bytes, letterhead, {
    timeout: 120_000,
    headers: { "Content-Type": "application/octet-stream" },
  });

export const removeLogo = () => api.delete("/letterhead/logo", letterhead);

export const changeMark = (document, changes) =>
  api.patch(`/letterhead/documents/${document}`, changes, letterhead);
