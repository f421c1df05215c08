import {
  area,
  createdOrganisation,
  invitationResults,
  organisation,
  user,
} from "@osr/domain/accounts";
import { pageOf } from "@osr/domain/fields";
import { api } from "./client";
import { fetchEveryPage } from "./paging";

export const createOrganisation = (input) => api.post("/orgs", input, createdOrganisation);
export const changeOrganisation = (changes) => api.patch("/org", changes, organisation);

export const fetchAreas = () => fetchEveryPage("/areas", pageOf(area));
export const saveArea = ({ id, ...fields }) =>
  id ? api.patch(`/areas/${id}`, fields, area) : api.post("/areas", fields, area);

export const fetchUsers = (params) => api.get("/users", pageOf(user), { params });
export const changeUser = ({ id, ...changes }) => api.patch(`/users/${id}`, changes, user);
export const inviteOne = (input) => api.post("/users", input, user);
export const inviteMany = (input) => api.post("/users/invitations", input, invitationResults);
export const resendInvitation = (id) => api.post(`/users/${id}/invitation`, {}, null);
export const withdrawInvitation = (id) => api.delete(`/users/${id}/invitation`, null);
