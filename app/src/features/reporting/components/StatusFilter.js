import { STATUSES } from "@osr/domain/model";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, OptionSheet, Segments } from "../../../components";
import { statusLook } from "../../../constants/appearance";

const GROUP_TONES = { all: undefined, unsent: "grey", open: "amber", fixed: "green" };

const statusOptions = (t) =>
  STATUSES.map((value) => ({ value, label: t(`domain:status.${value}`), ...statusLook[value] }));

/** The groups that people ask for, or the single status that was chosen instead. */
export function StatusSegments({ value, onChange }) {
  const { t } = useTranslation("reporting");
  const groups = Object.entries(GROUP_TONES).map(([group, tone]) => ({
    value: group,
    label: t(`mine.filter.${group}`),
    tone,
  }));
  const status = statusOptions(t).find((option) => option.value === value);
  const options = status ? [groups[0], status] : groups;
  return <Segments label={t("mine.show")} {...{ options, value, onChange }} />;
}

export function StatusButton({ value, onChange }) {
  const { t } = useTranslation("reporting");
  const [choosing, setChoosing] = useState(false);
  const title = t("mine.byStatus");
  return (
    <>
      <IconButton icon="options-outline" label={title} onPress={() => setChoosing(true)} />
      {choosing && (
        <OptionSheet
          options={statusOptions(t)}
          onClose={() => setChoosing(false)}
          {...{ title, value, onChange }}
        />
      )}
    </>
  );
}
