import { useQuery } from "@tanstack/react-query";
import { useWrite } from "../../../hooks/useWrite";
import { fetchImports, undoImport } from "../api/transfer";

export const CHANGED_BY_IMPORT = ["imports", "areas", "reports", "actions"];

export const usePastImports = () => useQuery({ queryKey: ["imports"], queryFn: fetchImports });

// An import that is gone was undone by someone else, or by a try whose reply was lost.
const undo = (id) =>
  undoImport(id).catch((error) => {
    if (error.code !== "not_found") throw error;
  });

export const useUndoImport = (onSuccess) =>
  useWrite(undo, { changes: CHANGED_BY_IMPORT, onSuccess });
