import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { catchUp } from "../../../api/catchUp";
import { newId } from "../../../helpers/newId";
import { fetchImportProgress, importReports, readColumns, reviewImport } from "../api/transfer";
import { hasQuestions, withOrders, withoutAnswers } from "../lib/answers";
import { pickFile } from "../lib/pickFile";
import { CHANGED_BY_IMPORT } from "./usePastImports";

function useProgress(importId) {
  const { data } = useQuery({
    queryKey: ["imports", importId],
    queryFn: () => fetchImportProgress(importId),
    enabled: Boolean(importId),
    refetchInterval: 1000,
    retry: false,
    meta: { persist: false },
  });
  return data;
}

/**
 * The steps of an import: "file", "columns", "review", "preview" and "done". `choices` is what the
 * server is told: how to read the file, which column stands for what, and the answers to its questions.
 */
export function useImport() {
  const queryClient = useQueryClient();
  const [state, setState] = useState({ step: "file" });
  const change = (changes) => setState((before) => ({ ...before, ...changes }));
  const { step, file, choices, review, importId } = state;
  const task = useMutation({ mutationFn: (work) => work(), gcTime: 0 });
  const storing = task.isPending && step === "preview";

  async function open(picked, reading) {
    change({ file: picked, choices: reading });
    const table = await readColumns(picked.bytes, reading);
    const sheet = table.sheet ?? undefined;
    change({ step: "columns", table, choices: { ...reading, sheet, ...table.suggested } });
  }

  async function pick() {
    const picked = await pickFile();
    if (!picked) return;
    setState({ step: "file" });
    await open(picked, {});
  }

  async function preview(reviewed) {
    const settled = withOrders(choices, reviewed);
    const result = await importReports(file.bytes, { ...settled, dryRun: true });
    // One id for every try, so that a repeat after a lost reply is listed as the same import.
    change({ step: "preview", review: reviewed, result, importId: newId() });
  }

  async function examine(given) {
    const reviewed = await reviewImport(file.bytes, given);
    if (hasQuestions(reviewed)) change({ step: "review", review: reviewed, choices: given });
    else await preview(reviewed);
  }

  async function store() {
    const given = { ...withOrders(choices, review), importId, fileName: file.name };
    try {
      change({ step: "done", result: await importReports(file.bytes, given) });
    } finally {
      catchUp(queryClient, CHANGED_BY_IMPORT);
    }
  }

  function edit(changes) {
    task.reset();
    change(changes);
  }

  const stepBefore = {
    columns: "file",
    review: "columns",
    preview: review && hasQuestions(review) ? "review" : "columns",
    done: "file",
  }[step];

  return {
    ...state,
    busy: task.isPending,
    error: task.error,
    storing,
    progress: useProgress(storing ? importId : undefined),
    pick: () => task.mutate(pick),
    reread: (reading) => task.mutate(() => open(file, reading)),
    choose: (name, value) => edit({ choices: { ...choices, [name]: value } }),
    chooseColumn: (field, name) =>
      edit({ choices: { ...withoutAnswers(choices, field), [field]: name || undefined } }),
    chooseWorst: (worstLevel) => task.mutate(() => examine({ ...choices, worstLevel })),
    matchWord(field, word, value) {
      const words = { ...choices.words, [field]: { ...choices.words?.[field], [word]: value } };
      edit({ choices: { ...choices, words } });
    },
    examine: () => task.mutate(() => examine(choices)),
    preview: () => task.mutate(() => preview(review)),
    confirm: () => task.mutate(store),
    back: () =>
      edit({ step: stepBefore, ...(stepBefore === "file" && { file: null, table: null }) }),
  };
}
