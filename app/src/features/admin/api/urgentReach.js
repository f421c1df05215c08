import { urgentReach } from "@osr/domain/notifications";
import { api } from "../../../api/client";

export const fetchUrgentReach = () => api.get("/urgent-reach", urgentReach);
