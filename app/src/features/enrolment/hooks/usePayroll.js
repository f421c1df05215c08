import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { catchUp } from "../../../api/catchUp";
import { useWrite } from "../../../hooks/useWrite";
import { useSites } from "../../areas";
import { pickFile, readColumns } from "../../transfer";
import { deactivateAll, importPayroll } from "../api/enrolment";
import { suggestColumns } from "../lib/suggestColumns";

const changes = ["users", "members", "areas"];

export const useDeactivateAll = () => useWrite(deactivateAll, { changes });

/**
 * The steps of importing a payroll: "file", "columns", "preview" and "done". `choices` is what the
 * server is told: how to read the file, and which column stands for what.
 */
export function usePayroll() {
  const client = useQueryClient();
  const hasSites = useSites().data?.length > 0;
  const [state, setState] = useState({ step: "file" });
  const change = (changed) => setState((before) => ({ ...before, ...changed }));
  const task = useMutation({ mutationFn: (work) => work(), gcTime: 0 });
  const { file, choices } = state;

  async function open(picked, reading) {
    setState({ step: "file", file: picked, choices: reading });
    const table = await readColumns(picked.bytes, reading);
    const sheet = table.sheet ?? undefined;
    change({
      step: "columns",
      table,
      choices: { ...reading, sheet, ...suggestColumns(table.columns, hasSites) },
    });
  }

  async function pick() {
    const picked = await pickFile();
    if (picked) await open(picked, {});
  }

  async function send(step, dryRun) {
    change({ step, result: await importPayroll(file.bytes, { ...choices, dryRun }) });
    if (!dryRun) catchUp(client, changes);
  }

  function edit(changed) {
    task.reset();
    change(changed);
  }

  return {
    ...state,
    busy: task.isPending,
    error: task.error,
    pick: () => task.mutate(pick),
    reread: (reading) => task.mutate(() => open(file, reading)),
    choose: (field, name) => edit({ choices: { ...choices, [field]: name || undefined } }),
    preview: () => task.mutate(() => send("preview", true)),
    back: () => edit({ step: "columns" }),
    confirm: () => task.mutate(() => send("done", false)),
  };
}
