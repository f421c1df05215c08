import { LANGUAGES } from "@osr/domain/model";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../../assets/theme";
import {
  CategoryTile,
  ChoiceChips,
  IconButton,
  QueryState,
  Row,
  RowGroup,
  Section,
  toast,
} from "../../../components";
import { MoreOptions } from "../../../components/MoreOptions";
import { useStarters, useAddStarter } from "../hooks/useTemplateChanges";

const FOLDED = ["idea", "finding", "health", "equipment_check"];

/** The ready-made forms that are not in use yet. */
export function StarterList({ inUse }) {
  const { t, i18n } = useTranslation("forms");
  const [language, setLanguage] = useState(i18n.language);
  const starters = useStarters(language);
  const isNew = ({ starter, title }) =>
    !inUse.some((template) => template.starter === starter && template.title === title);
  return (
    <Section title={t("starters.title")}>
      <ChoiceChips
        label={t("starters.language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`starters.in.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <QueryState query={starters}>
        {(all) => <StarterRows forms={all.filter(isNew)} language={language} />}
      </QueryState>
    </Section>
  );
}

function StarterRows({ forms, language }) {
  const { t } = useTranslation("forms");
  const folded = forms.filter(({ starter }) => FOLDED.includes(starter));
  const shown = forms.filter((form) => !folded.includes(form));
  const rowOf = (form) => <StarterRow key={form.starter} {...{ form, language }} />;
  return (
    <>
      {forms.length === 0 && (
        <RowGroup>
          <Row icon="checkmark-done" tone="green" label={t("starters.allAdded")} />
        </RowGroup>
      )}
      {shown.length > 0 && <RowGroup>{shown.map(rowOf)}</RowGroup>}
      {folded.length > 0 && (
        <MoreOptions hint={folded.map(({ title }) => title).join(", ")}>
          {folded.map(rowOf)}
        </MoreOptions>
      )}
    </>
  );
}

function StarterRow({ form: { starter, title, description, category }, language }) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const adding = useAddStarter();
  const add = () =>
    adding
      .mutateAsync({ starter, language })
      .then(() => toast.success(t("starters.added", { title })), toast.error);
  return (
    <Row
      left={<CategoryTile category={category} />}
      label={title}
      hint={description}
      right={
        <IconButton
          icon="add"
          color="text"
          style={styles.add}
          label={t("starters.addForm", { title })}
          busy={adding.isPending}
          onPress={add}
        />
      }
    />
  );
}

const useStyles = makeStyles(({ tones }) => ({ add: { backgroundColor: tones.brand.fill } }));
