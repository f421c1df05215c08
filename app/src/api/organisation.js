import { pageOf } from "@osr/domain/fields";
import { z } from "zod";
import { fetchEveryPage } from "./paging";

export const fetchAreas = () => fetchEveryPage("/areas", pageOf(z.looseObject({})));
export const fetchMembers = () => fetchEveryPage("/members", pageOf(z.looseObject({})));
