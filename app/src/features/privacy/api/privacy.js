import { pageOf } from "@osr/domain/fields";
import { heldReport, privacyNotice } from "@osr/domain/privacy";
import { api } from "../../../api/client";

const heldPage = pageOf(heldReport);

export const publishNotice = (body) => api.put("/privacy-notice", body, privacyNotice);

export const fetchHeldReports = () => api.get("/consents", heldPage, { params: { limit: 100 } });

export const withdrawConsent = () => api.delete("/consents", null);

export const fetchMyData = () => api.bytes("/exports/my-data.json", { timeout: 120_000 });
