import { letterhead } from "@osr/domain/letterhead";
import { api } from "./client";

export const fetchLetterhead = (options) => api.get("/letterhead", letterhead, options);
