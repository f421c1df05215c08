import { incidentDeadlines } from "@osr/domain/incidents";
import { accidentPage, headcounts, indicators, targets } from "@osr/domain/indicators";
import { api } from "../../../api/client";

export const fetchIndicators = (params, signal) =>
  api.get("/analytics/indicators", indicators, { params, signal });

export const fetchAccidents = (params, signal) =>
  api.get("/accidents", accidentPage, { params, signal });

export const fetchHeadcounts = (params) => api.get("/headcounts", headcounts, { params });

export const saveHeadcount = ({ month, ...body }) => api.put(`/headcounts/${month}`, body, null);

export const fetchTargets = () => api.get("/targets", targets);

export const saveTargets = (changes) => api.put("/targets", changes, targets);

export const fetchDeadlines = () => api.get("/incident-deadlines", incidentDeadlines);

export const saveDeadlines = (days) => api.put("/incident-deadlines", days, incidentDeadlines);
