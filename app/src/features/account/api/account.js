import { me } from "@osr/domain/accounts";
import { api } from "../../../api/client";

export const changeProfile = (changes) => api.patch("/me", changes, me);
export const changePassword = (passwords) => api.put("/me/password", passwords, null);
export const requestAddressCode = (input) => api.post("/me/email/code", input, null);
export const changeAddress = (input) => api.put("/me/email", input, me);
export const deleteAccount = () => api.post("/me/deletion", {}, null);
