import { isChecklist } from "@osr/domain/checklists";
import { useTemplates } from "./useTemplates";

/** The forms in use that are stored as checks. */
export const useChecklists = () => useTemplates().data?.filter(isChecklist) ?? [];
