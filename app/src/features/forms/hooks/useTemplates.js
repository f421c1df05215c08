import { useQuery } from "@tanstack/react-query";
import { fetchTemplates } from "../api/templates";

export const templatesQuery = { queryKey: ["templates"], queryFn: fetchTemplates };

const onlyActive = (templates) => templates.filter(({ active }) => active);

/** The forms that can be filled in. `withRetired` adds the retired ones for managers and admins. */
export const useTemplates = ({ withRetired = false } = {}) =>
  useQuery({ ...templatesQuery, select: withRetired ? undefined : onlyActive });
