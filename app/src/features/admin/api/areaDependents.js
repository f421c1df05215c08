import { areaDependents } from "@osr/domain/area-dependents";
import { api } from "../../../api/client";

export const fetchAreaDependents = (id) => api.get(`/areas/${id}/dependents`, areaDependents);
