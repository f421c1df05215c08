import { cover, handedOver, possibleHandler, workload } from "@osr/domain/duty";
import { pageOf } from "@osr/domain/fields";
import { api } from "../../../api/client";

export const fetchHandlers = async () =>
  (await api.get("/handlers", pageOf(possibleHandler))).items;

export const fetchCovers = async () => (await api.get("/covers", pageOf(cover))).items;
export const addCover = (body) => api.post("/covers", body, cover);
export const endCover = (id) => api.delete(`/covers/${id}`, null);

export const fetchWorkload = (userId) => api.get("/workload", workload, { params: { userId } });
export const handOver = ({ id }, toId) => api.post(`/users/${id}/handover`, { toId }, handedOver);
