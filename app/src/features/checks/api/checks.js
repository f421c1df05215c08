import { answerFigures, checkDetail, checkFigures, checkSummary } from "@osr/domain/checks";
import { pageOf } from "@osr/domain/fields";
import { api } from "../../../api/client";

const checkPage = pageOf(checkSummary);

export const fetchChecks = (params, signal) => api.get("/checks", checkPage, { params, signal });

export const fetchCheck = (id) => api.get(`/checks/${id}`, checkDetail);

export const fetchCheckFigures = (params, signal) =>
  api.get("/analytics/checks", checkFigures, { params, signal });

export const fetchAnswerFigures = (params, signal) =>
  api.get("/analytics/answers", answerFigures, { params, signal });
