import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Button, Dialog, QueryState, Row, RowGroup, Section, toast } from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { usePastImports, useUndoImport } from "../hooks/usePastImports";

const COUNTS = ["imported", "updated", "skipped"];

function UndoDialog({ past, name, onClose }) {
  const { t } = useTranslation("transfer");
  const undo = useUndoImport(() => {
    toast.success(t("past.undone"));
    onClose();
  });
  const effects = [
    past.imported > 0 && t("past.removes", { count: past.imported }),
    past.updated > 0 && t("past.restores", { count: past.updated }),
  ];
  return (
    <Dialog
      icon="arrow-undo"
      tone="red"
      title={t("past.undoTitle")}
      message={[name, ...effects].filter(Boolean).join("\n")}
      error={undo.error && errorText(undo.error)}
      confirmLabel={t("past.undoImport")}
      busy={undo.isPending}
      onConfirm={() => undo.mutate(past.id)}
      onClose={onClose}
    />
  );
}

export function PastImports() {
  const { t } = useTranslation("transfer");
  const [undoing, setUndoing] = useState(null);
  const nameOf = (past) => past.fileName ?? t("past.unnamed");
  function hintOf(past) {
    const counts = COUNTS.filter((name) => past[name]).map((name) =>
      t(`past.${name}`, { count: past[name] }),
    );
    const lines = [
      [formatInstant(past.at), past.by?.displayName],
      [...counts, !past.finished && t("past.unfinished")],
    ];
    return lines.map((parts) => parts.filter(Boolean).join(" · ")).join("\n");
  }
  const list = (imports) =>
    imports.length > 0 && (
      <Section title={t("past.title")}>
        <RowGroup>
          {imports.map((past) => (
            <Row
              key={past.id}
              label={nameOf(past)}
              hint={hintOf(past)}
              right={
                <Button variant="plain" label={t("past.undo")} onPress={() => setUndoing(past)} />
              }
            />
          ))}
        </RowGroup>
      </Section>
    );
  return (
    <>
      <QueryState query={usePastImports()}>{list}</QueryState>
      {undoing && (
        <UndoDialog past={undoing} name={nameOf(undoing)} onClose={() => setUndoing(null)} />
      )}
    </>
  );
}
