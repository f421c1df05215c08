import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../../api/errors";
import { newId } from "../../../helpers/newId";
import { fetchImportProgress, importReports, readColumns } from "../api/transfer";
import { readPickedFile } from "../lib/readPickedFile";

const CHANGED_BY_IMPORT = ["analytics", "areas", "reports"];

/** The picked file as `{ name, bytes }`, or null if the user backs out. */
async function pickFile(t) {
  // Phones give CSV files all sorts of types, so the server is the one to judge.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if (asset.size > IMPORT_LIMITS.megabytes * MEGABYTE) {
    throw new ApiError("refused", { reason: t("tooLarge", IMPORT_LIMITS) });
  }
  return { name: asset.name, bytes: await readPickedFile(asset) };
}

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
 * The steps of an import: "file", "columns", "preview" and "done". `choices` is what the server is
 * told: how to read the file, and which column stands for what.
 */
export function useImport() {
  const { t } = useTranslation("transfer");
  const queryClient = useQueryClient();
  const [state, setState] = useState({ step: "file" });
  const change = (changes) => setState((before) => ({ ...before, ...changes }));
  const { file, choices } = state;
  const task = useMutation({ mutationFn: ({ work }) => work(), gcTime: 0 });
  const start = (work, importId) => task.mutate({ work, importId });
  const importId = task.isPending ? task.variables.importId : undefined;

  async function open(picked, reading) {
    change({ file: picked, choices: reading });
    const table = await readColumns(picked.bytes, reading);
    const sheet = table.sheet ?? undefined;
    change({ step: "columns", table, choices: { ...reading, sheet, ...table.suggested } });
  }

  async function pick() {
    const picked = await pickFile(t);
    if (!picked) return;
    setState({ step: "file" });
    await open(picked, {});
  }

  async function preview() {
    const result = await importReports(file.bytes, { ...choices, dryRun: true }).catch((error) => {
      if (error.fields?.dateOrder) change({ orderQuestion: error.fields.dateOrder });
      throw error;
    });
    change({ step: "preview", result });
  }

  async function store(id) {
    try {
      const result = await importReports(file.bytes, { ...choices, importId: id });
      change({ step: "done", result });
    } finally {
      for (const key of CHANGED_BY_IMPORT) queryClient.invalidateQueries({ queryKey: [key] });
    }
  }

  function edit(changes) {
    task.reset();
    change(changes);
  }

  return {
    ...state,
    busy: task.isPending,
    error: task.error,
    storing: Boolean(importId),
    progress: useProgress(importId),
    pick: () => start(pick),
    reread: (reading) => start(() => open(file, reading)),
    choose: (name, value) => edit({ choices: { ...choices, [name]: value || undefined } }),
    preview: () => start(preview),
    back: () => edit({ step: "columns" }),
    confirm() {
      const id = newId();
      start(() => store(id), id);
    },
  };
}
