import { entry, reportOnBoard } from "@osr/domain/board";
import { pageOf } from "@osr/domain/fields";
import { api } from "../../../api/client";
import { fetchEveryPage } from "../../../api/paging";

export const fetchEntries = (params, signal) =>
  api.get("/board", pageOf(entry), { params, signal });

export const fetchPlans = () => fetchEveryPage("/board", pageOf(entry), { state: "planned" });

export const saveMeToo = (id, meToo) =>
  meToo ? api.put(`/board/${id}/me-too`, {}, entry) : api.delete(`/board/${id}/me-too`, entry);

export const fetchReportOnBoard = (id) => api.get(`/reports/${id}/board`, reportOnBoard);

export const answerAboutPhotos = (id, answer) =>
  api.put(`/reports/${id}/board/agreement`, answer, reportOnBoard);
