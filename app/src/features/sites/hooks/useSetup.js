import { useWrite } from "../../../hooks/useWrite";
import { deleteRecord, saveRecord } from "../api/setup";

/* `resource` is "sites" or "shifts". */

const CHANGES = { sites: ["sites", "areas", "me"], shifts: ["shifts", "me"] };

export const useSave = (resource) =>
  useWrite((input) => saveRecord(resource, input), {
    changes: CHANGES[resource],
    amend: (saved) => saveRecord(resource, { ...saved.changes, id: saved.id }),
  });

export const useDelete = (resource) =>
  useWrite((id) => deleteRecord(resource, id), { changes: CHANGES[resource] });
