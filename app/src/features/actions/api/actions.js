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

export const addNoFix = (reportId, body) =>
  api.post(`/reports/${reportId}/no-fix`, body, actionDetail);

export const changeAction = (id, body) => api.patch(`/actions/${id}`, body, actionDetail);

/** Through a course, its responsible person can look for members even as an employee. */
export async function findMembers({ courseId, ...params }, signal) {
  const path = courseId ? `/training/courses/${courseId}/members` : "/members";
  return (await api.get(path, pageOf(member), { params: { ...params, limit: 100 }, signal })).items;
}
