import { shift } from "@osr/domain/shifts";
import { site } from "@osr/domain/sites";
import { api } from "../../../api/client";

const REPLIES = { sites: site, shifts: shift };

export const saveRecord = (resource, { id, ...fields }) =>
  id
    ? api.patch(`/${resource}/${id}`, fields, REPLIES[resource])
    : api.post(`/${resource}`, fields, REPLIES[resource]);

export const deleteRecord = (resource, id) => api.delete(`/${resource}/${id}`, null);
