import { pack } from "@osr/domain/pack";
import { api } from "../../../api/client";

// A year of a large organisation takes longer than most requests may.
const TIMEOUT_MS = 90_000;

export const fetchPack = (params) => api.get("/pack", pack, { params, timeout: TIMEOUT_MS });
