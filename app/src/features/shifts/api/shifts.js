import { pageOf } from "@osr/domain/fields";
import { shift } from "@osr/domain/shifts";
import { fetchEveryPage } from "../../../api/paging";

export const fetchShifts = () => fetchEveryPage("/shifts", pageOf(shift));
