import { createdOrganisation, organisation } from "@osr/domain/accounts";
import { api } from "../../../api/client";

export const createOrganisation = (input) => api.post("/orgs", input, createdOrganisation);
export const changeOrganisation = (changes) => api.patch("/org", changes, organisation);
