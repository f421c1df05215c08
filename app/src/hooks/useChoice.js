import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { catchUp } from "../api/catchUp";
import { errorText } from "../api/errors";
import { toast } from "../components";
import { toggled } from "../components/Chip";

/**
 * Keeps the rows that are ticked in a `pagedBy` query's table. A row that leaves the list is
 * unticked.
 */
export function useChoice(query) {
  const [ids, keep] = useState([]);
  const listed = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const rows = [...new Map(listed.map((row) => [row.id, row])).values()];
  const has = ({ id }) => ids.includes(id);
  const chosen = rows.filter(has);
  if (query.data && chosen.length < ids.length) keep(chosen.map(({ id }) => id));
  const hasAll = rows.length > 0 && chosen.length === rows.length;
  return {
    rows,
    chosen,
    has,
    hasAll,
    keep,
    toggle: ({ id }) => keep(toggled(ids, id)),
    toggleAll: () => keep(hasAll ? [] : rows.map(({ id }) => id)),
  };
}

const isAboutTheRow = ({ kind }) => kind === "refused" || kind === "validation";

/**
 * Calls `send(row, input)` for each chosen row in turn, which must be safe to repeat. The rows that
 * could not be changed stay chosen, and a message says why.
 */
export function useForChosen(choice, send, changes) {
  const { t } = useTranslation("duty");
  const client = useQueryClient();
  async function mutationFn(input) {
    const done = new Set();
    let failure;
    for (const row of choice.chosen) {
      try {
        await send(row, input);
        done.add(row.id);
      } catch (error) {
        failure = error;
        if (!isAboutTheRow(error)) break;
      }
    }
    choice.keep((ids) => ids.filter((id) => !done.has(id)));
    catchUp(client, changes);
    if (!failure) return toast.success(t("table.done", { count: done.size }));
    const reason = errorText(failure);
    toast.error(t("table.failed", { count: choice.chosen.length - done.size, reason }));
  }
  return useMutation({ mutationFn });
}
