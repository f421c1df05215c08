import { entry } from "@osr/domain/board";
import { api } from "../../../api/client";

export const fetchEntry = (id) => api.get(`/board/${id}`, entry);

export const saveEntry = ({ id, ...body }) =>
  id ? api.patch(`/board/${id}`, body, entry) : api.post("/board", body, entry);

export const takeDown = (id) => api.delete(`/board/${id}`, null);
