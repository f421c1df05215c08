import { documentMarkChange, DOCUMENTS } from "@osr/domain/letterhead";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet, Row, RowGroup, Section, TextField } from "../../../components";
import { markLines } from "../../../helpers/print";
import { useForm } from "../../../hooks/useForm";
import { useChangeMark } from "../hooks/useLetterhead";

/** Each kind of printed document, with its code and version. */
export function DocumentMarks({ documents }) {
  const { t } = useTranslation("letterhead");
  const [editing, setEditing] = useState(null);
  const markOf = (document) =>
    documents.find((mark) => mark.document === document) ?? { document, code: "", version: "" };
  return (
    <Section title={t("marks")}>
      <RowGroup>
        {DOCUMENTS.map((document) => (
          <Row
            key={document}
            label={t(`document.${document}`)}
            hint={markLines(markOf(document)).join(" · ") || t("noMark")}
            onPress={() => setEditing(document)}
          />
        ))}
      </RowGroup>
      {editing && <MarkSheet mark={markOf(editing)} onClose={() => setEditing(null)} />}
    </Section>
  );
}

function MarkSheet({ mark, onClose }) {
  const { t } = useTranslation("letterhead");
  const change = useChangeMark(mark.document);
  const form = useForm({
    schema: documentMarkChange,
    record: mark,
    async onSubmit(changes) {
      await change.mutateAsync(changes);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(`document.${mark.document}`)}
      submitLabel={t("common:save")}
      {...{ form, onClose }}
    >
      <TextField label={t("code")} help={t("codeExample")} {...form.field("code")} />
      <TextField label={t("version")} {...form.field("version")} />
    </FormSheet>
  );
}
