import { member } from "@osr/domain/accounts";
import { action, actionCounts, actionDetail } from "@osr/domain/actions";
import { pageOf } from "@osr/domain/fields";
import { api } from "../../../api/client";

export const fetchActions = (params, signal) =>
  api.get("/actions", pageOf(action), { params, signal });

export const fetchActionCounts = (params) => api.get("/actions/counts", actionCounts, { params });

export const fetchAction = (id) => api.get(`/actions/${id}`, actionDetail);

export const addAction = (reportId, body) =>
  api.post(`/reports/${reportId}/actions`, body, actionDetail);

export const addSpotFix = (reportId, body) =>
  api.post(`/reports/${reportId}/spot-fix`, body, actionDetail);

export const changeAction = (id, body) => api.patch(`/actions/${id}`, body, actionDetail);

export const findMembers = async (params, signal) =>
  (await api.get("/members", pageOf(member), { params: { ...params, limit: 100 }, signal })).items;
