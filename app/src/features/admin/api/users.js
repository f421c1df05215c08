import { invitationResults, invitee, user } from "@osr/domain/accounts";
import { pageOf } from "@osr/domain/fields";
import { api } from "../../../api/client";

export const fetchUsers = (params) => api.get("/users", pageOf(user), { params });
export const changeUser = ({ id, ...changes }) => api.patch(`/users/${id}`, changes, user);
export const inviteOne = (input) => api.post("/users", input, invitee);
export const inviteMany = (input) => api.post("/users/invitations", input, invitationResults);
export const resendInvitation = (id) => api.post(`/users/${id}/invitation`, {}, null);
export const withdrawInvitation = (id) => api.delete(`/users/${id}/invitation`, null);
