import { area } from "@osr/domain/areas";
import { pageOf } from "@osr/domain/fields";
import { api } from "../../../api/client";
import { fetchEveryPage } from "../../../api/paging";

export const fetchAreas = () => fetchEveryPage("/areas", pageOf(area));
export const saveArea = ({ id, ...fields }) =>
  id ? api.patch(`/areas/${id}`, fields, area) : api.post("/areas", fields, area);
