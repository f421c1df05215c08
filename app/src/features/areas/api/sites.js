import { pageOf } from "@osr/domain/fields";
import { site } from "@osr/domain/sites";
import { fetchEveryPage } from "../../../api/paging";

export const fetchSites = () => fetchEveryPage("/sites", pageOf(site));
