import { api } from "../../../api/client";

export const moveToPoster = (key) => api.put("/me/poster", { key }, null);
