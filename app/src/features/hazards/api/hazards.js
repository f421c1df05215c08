import { hazardPage } from "@osr/domain/hazards";
import { api } from "../../../api/client";

export const fetchHazards = (params, signal) =>
  api.get("/analytics/hazards", hazardPage, { params, signal });
