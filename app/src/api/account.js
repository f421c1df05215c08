import { z } from "zod";
import { api } from "./client";

export const fetchMe = () => api.get("/me", z.looseObject({}));
