import { pageOf } from "@osr/domain/fields";
import { template } from "@osr/domain/forms";
import { fetchEveryPage } from "../../../api/paging";

export const fetchTemplates = () => fetchEveryPage("/templates", pageOf(template));
