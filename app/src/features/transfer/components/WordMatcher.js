import { CATEGORIES, SEVERITIES } from "@osr/domain/model";
import { ROW_STATES } from "@osr/domain/transfer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, SelectField, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { OwnerField } from "../../actions";
import { namedOption, useAreas } from "../../areas";
import { valueOf } from "../lib/answers";

const AT_A_TIME = 10;

/** What a wording of this field can stand for. */
function useOptions(field, wordings) {
  const { t } = useTranslation("transfer");
  const areas = useAreas().data ?? [];
  const newAreas = new Set(
    wordings.filter(({ known, name }) => !known && name).map(({ name }) => name),
  );
  const coded = (values, label) => values.map((value) => ({ value, label: label(value) }));
  return {
    severity: () => [
      ...coded(SEVERITIES, (level) => `${level} ${t(`domain:severity.${level}`)}`),
      { value: null, label: t("words.noSeverity") },
    ],
    category: () => coded(CATEGORIES, (code) => t(`domain:category.${code}`)),
    status: () => coded(ROW_STATES, (state) => t(`words.${state}`)),
    area: () => [
      ...areas.map(namedOption),
      ...coded([...newAreas], (name) => t("words.newArea", { name })),
      { value: null, label: t("domain:noArea") },
    ],
  }[field]?.();
}

function OwnerWord({ wording, value, label, onChange }) {
  const { user } = useMe();
  const [chosenName, setChosenName] = useState(null);
  const { t } = useTranslation("transfer");
  const name = chosenName ?? (value === wording.value ? wording.name : null) ?? t("words.chosen");
  function choose({ id, displayName }) {
    setChosenName(displayName);
    onChange(id);
  }
  return (
    <OwnerField
      required={false}
      label={label}
      value={value ? { id: value, displayName: name } : user}
      onChange={choose}
    />
  );
}

/** A column's distinct wordings with their counts, those that are not known first. */
export function WordMatcher({ field, wordings, flow }) {
  const { t } = useTranslation("transfer");
  const options = useOptions(field, wordings);
  const unknown = field === "severity" ? wordings.filter(({ known }) => !known).length : 0;
  const [shown, setShown] = useState(Math.max(AT_A_TIME, unknown));
  function fieldFor(wording) {
    const value = valueOf(flow.choices, field, wording);
    const common = {
      label: t("words.counted", { word: wording.word, count: wording.count }),
      onChange: (chosen) => flow.matchWord(field, wording.word, chosen),
    };
    if (field === "owner")
      return <OwnerWord key={wording.word} {...common} {...{ wording, value }} />;
    // An area that does not exist yet has only its name to go by.
    const isNew = field === "area" && !wording.known && value === wording.value;
    return (
      <SelectField
        key={wording.word}
        {...common}
        options={options}
        value={isNew ? wording.name : value}
        valueLabel={value === undefined ? undefined : wording.name}
        help={value === undefined ? t("words.toMatch") : undefined}
      />
    );
  }
  return (
    <Card style={{ gap: 14 }}>
      <Text variant="caption" color="muted">
        {t(`words.help.${field}`)}
      </Text>
      {wordings.slice(0, shown).map(fieldFor)}
      {shown < wordings.length && (
        <Button
          variant="secondary"
          label={t("common:showMore")}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Card>
  );
}
