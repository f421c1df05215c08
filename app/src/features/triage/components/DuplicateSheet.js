import { OPEN_STATUSES } from "@osr/domain/model";
import { canBeOriginal, duplicateMark } from "@osr/domain/triage";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ChoiceButtons,
  FieldError,
  FormSheet,
  QueryState,
  SearchField,
  Text,
} from "../../../components";
import { useDebounced } from "../../../hooks/useDebounced";
import { useForm } from "../../../hooks/useForm";
import { referenceLine, useReports, useSimilarReports } from "../../reports";

export function DuplicateSheet({ report, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim());
  const similar = useSimilarReports(report.id).data ?? [];
  // Before any search: the similar reports, then the open ones of the same area.
  const found = useReports({
    inbox: true,
    ...(q ? { q } : { areaId: report.areaId, status: OPEN_STATUSES }),
  });
  const form = useForm({ schema: duplicateMark, initial: { originalId: null }, onSubmit: onSend });
  const { error, ...choice } = form.field("originalId");

  function optionsFrom({ pages }) {
    const all = [...(q ? [] : similar), ...pages[0].items];
    return [...new Map(all.map((other) => [other.id, other])).values()]
      .filter((other) => canBeOriginal(other, report))
      .map((other) => ({ value: other.id, label: other.summary, hint: referenceLine(t, other) }));
  }

  function searchFor(text) {
    setSearch(text);
    form.set("originalId", null);
  }

  return (
    <FormSheet
      tall
      dirty={false}
      title={t("step.duplicate")}
      submitLabel={t("step.duplicate")}
      pinned={<SearchField label={t("inbox.search")} value={search} onChange={searchFor} />}
      above={<FieldError message={error && (choice.value ? error : t("duplicate.choose"))} />}
      {...{ form, onClose }}
    >
      <Text color="muted">{t("duplicate.message")}</Text>
      <QueryState query={found}>
        {(data) => {
          const options = optionsFrom(data);
          if (options.length === 0) return <Text>{t("duplicate.none")}</Text>;
          return (
            <ChoiceButtons stacked label={t("duplicate.question")} options={options} {...choice} />
          );
        }}
      </QueryState>
    </FormSheet>
  );
}
