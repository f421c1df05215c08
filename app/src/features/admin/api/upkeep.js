import { upkeepState } from "@osr/domain/upkeep";
import { api } from "../../../api/client";

export const fetchUpkeep = () => api.get("/upkeep", upkeepState);
