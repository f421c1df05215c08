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
import { useStarters, useAddStarter } from "../hooks/useTemplateChanges";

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
        {(all) => (
          <RowGroup>
            {all.some(isNew) ? (
              all
                .filter(isNew)
                .map((form) => <StarterRow key={form.starter} {...{ form, language }} />)
            ) : (
              <Row icon="checkmark-done" tone="green" label={t("starters.allAdded")} />
            )}
          </RowGroup>
        )}
      </QueryState>
    </Section>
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
