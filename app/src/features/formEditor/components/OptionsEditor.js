import { codesOf, meaningOf, newOption, swapped } from "@osr/domain/form-draft";
import { CODE_WORDS, OPTION_LIMITS } from "@osr/domain/forms";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles, radius } from "../../../assets/theme";
import {
  Button,
  FieldError,
  IconButton,
  Inline,
  SelectField,
  Stack,
  TextField,
} from "../../../components";
import { newId } from "../../../helpers/newId";

export function OptionsEditor({ question, errors, onChange }) {
  const { t } = useTranslation("forms");
  const [openKey, setOpenKey] = useState(null);
  const [addedKey, setAddedKey] = useState(null);
  const { options } = question;

  function add() {
    const option = newOption(newId());
    setAddedKey(option.key);
    onChange([...options, option]);
  }

  return (
    <Stack gap={8}>
      {options.map((option, index) => {
        const number = index + 1;
        const hintError = errors[`optionHints.${index}`];
        const open = option.key === openKey || Boolean(hintError);
        const change = (patch) =>
          onChange(options.map((other) => (other === option ? { ...option, ...patch } : other)));
        return (
          <Stack key={option.key} gap={6}>
            <TextField
              wraps
              hideLabel
              label={t("option.numbered", { number })}
              placeholder={t("option.numbered", { number })}
              autoFocus={option.key === addedKey}
              value={option.label}
              error={errors[`options.${index}`]}
              onChange={(label) => change({ label })}
              right={
                <IconButton
                  icon={open ? "chevron-up" : "ellipsis-horizontal"}
                  color="muted"
                  label={t("option.more", { number })}
                  aria-expanded={open}
                  onPress={() => setOpenKey(open ? null : option.key)}
                />
              }
            />
            {open && <OptionDetails {...{ question, index, hintError, change, onChange }} />}
          </Stack>
        );
      })}
      <FieldError message={errors.options} />
      {options.length < OPTION_LIMITS.max && (
        <Button variant="plain" icon="add" label={t("option.add")} onPress={add} />
      )}
    </Stack>
  );
}

function OptionDetails({ question, index, hintError, change, onChange }) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const { options } = question;
  const option = options[index];
  const number = index + 1;
  const codes = codesOf(question);
  const worded = (code) => ({
    value: code,
    label: t(`domain:${CODE_WORDS[meaningOf(question)]}.${code}`),
  });
  return (
    <Stack gap={8} style={styles.details}>
      <TextField
        wraps
        label={t("option.hint")}
        value={option.hint}
        error={hintError}
        onChange={(hint) => change({ hint })}
      />
      {codes.length > 0 && (
        <SelectField
          label={t("option.code")}
          options={[{ value: null, label: t("option.noCode") }, ...codes.map(worded)]}
          value={codes.includes(option.code) ? option.code : null}
          onChange={(code) => change({ code })}
        />
      )}
      <Inline style={styles.tools}>
        <IconButton
          icon="arrow-up"
          label={t("option.up", { number })}
          disabled={index === 0}
          onPress={() => onChange(swapped(options, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          label={t("option.down", { number })}
          disabled={number === options.length}
          onPress={() => onChange(swapped(options, index))}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t("option.remove", { number })}
          onPress={() => onChange(options.filter((other) => other !== option))}
        />
      </Inline>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  details: {
    padding: 12,
    paddingBottom: 0,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  tools: { justifyContent: "flex-end" },
}));
