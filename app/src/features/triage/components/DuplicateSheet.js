import { OPEN_STATUSES } from "@osr/domain/model";
import { cameAfterFix, canBeOriginal, duplicateMark } from "@osr/domain/triage";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  ChoiceButtons,
  FieldError,
  FormSheet,
  QueryState,
  SearchField,
  Text,
  toast,
} from "../../../components";
import { useDebounced } from "../../../hooks/useDebounced";
import { useForm } from "../../../hooks/useForm";
import { referenceLine, useReports, useReportStep, useSimilarReports } from "../../reports";

const cameBack = (report, other) => !other.fixFailed && cameAfterFix(report, other);

/** Chooses a report's original. One that was resolved before it was sent is linked to instead. */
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
  const all = [...(q ? [] : similar), ...(found.data?.pages[0].items ?? [])];
  const canLink = report.steps.includes("link_repeat");
  const candidates = [...new Map(all.map((other) => [other.id, other])).values()].filter(
    (other) => canBeOriginal(other, report) && (canLink || !cameBack(report, other)),
  );
  const options = candidates.map((other) => ({
    value: other.id,
    label: other.summary,
    hint: referenceLine(t, other),
  }));
  const fixedBefore = (id) =>
    candidates.find((other) => other.id === id && cameBack(report, other));

  const linking = useReportStep(report.id, "link_repeat");
  async function send(body) {
    if (!fixedBefore(body.originalId)) return onSend(body);
    await linking.mutateAsync({ earlierId: body.originalId });
    toast.success(t("done.link_repeat"));
    onClose();
  }
  const form = useForm({ schema: duplicateMark, initial: { originalId: null }, onSubmit: send });
  const { error, ...choice } = form.field("originalId");
  const earlier = fixedBefore(choice.value);
  const above = earlier ? (
    <Banner
      tone="amber"
      icon="refresh-circle"
      title={t("duplicate.fixedBefore", { number: earlier.number })}
      message={t("duplicate.fixedBeforeHint")}
    />
  ) : (
    <FieldError message={error && (choice.value ? error : t("duplicate.choose"))} />
  );

  function searchFor(text) {
    setSearch(text);
    form.set("originalId", null);
  }

  return (
    <FormSheet
      tall
      dirty={false}
      title={t("step.duplicate")}
      submitLabel={t(earlier ? "step.link_repeat" : "step.duplicate")}
      pinned={<SearchField label={t("inbox.search")} value={search} onChange={searchFor} />}
      {...{ form, above, onClose }}
    >
      <Text color="muted">{t("duplicate.message")}</Text>
      <QueryState query={found}>
        {() => {
          if (options.length === 0) return <Text>{t("duplicate.none")}</Text>;
          return (
            <ChoiceButtons stacked label={t("duplicate.question")} options={options} {...choice} />
          );
        }}
      </QueryState>
    </FormSheet>
  );
}
