import { canSwap, followUpsOf, swapped, withoutQuestion } from "@osr/domain/form-draft";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, TOUCH_TARGET } from "../../../assets/theme";
import {
  Button,
  Card,
  Chip,
  Dialog,
  IconButton,
  Inline,
  Stack,
  Text,
  Touchable,
} from "../../../components";
import { useCramped } from "../../../hooks/useWide";
import { draftCanFail } from "./PassingEditor";
import { QuestionFields } from "./QuestionFields";

/** One question of the editor: a line that opens into its fields. `onChange` takes the whole list. */
export function QuestionCard({ questions, index, errors, open, onToggle, onChange, ref }) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const cramped = useCramped();
  const [removing, setRemoving] = useState(false);
  const question = questions[index];
  const number = index + 1;
  const wrong = Object.keys(errors).length > 0;
  const count = followUpsOf(questions, question).length;
  const traits = [
    t(`kind.${question.kind}`),
    question.required && t("question.required"),
    question.showIf && t("question.followUp"),
    draftCanFail(question) && t("checks:editor.canFail"),
  ];
  const warnings = [
    t("question.removeMessage"),
    count > 0 && t("question.removeFollowUps", { count }),
  ];
  const change = (patch) =>
    onChange(questions.map((other) => (other === question ? { ...question, ...patch } : other)));
  const arrow = (icon, label, at) => (
    <IconButton
      icon={icon}
      color="muted"
      label={t(label, { number })}
      disabled={!canSwap(questions, at)}
      onPress={() => onChange(swapped(questions, at))}
    />
  );
  const arrows = (
    <Inline gap={0} style={styles.arrows}>
      {arrow("arrow-up", "question.moveUp", index - 1)}
      {arrow("arrow-down", "question.moveDown", index)}
    </Inline>
  );
  return (
    <Card
      ref={ref}
      role="group"
      aria-label={t("question.numbered", { number })}
      tone={wrong && "red"}
      style={styles.card}
    >
      <Inline gap={0}>
        <Touchable aria-expanded={open} onPress={onToggle} style={styles.line}>
          <View style={styles.number}>
            <Text variant="label" tone="brand">
              {number}
            </Text>
          </View>
          <Stack grow gap={2} style={styles.words}>
            <Text variant="strong">{question.label || t("question.untitled")}</Text>
            <Text variant="caption" color="muted">
              {traits.filter(Boolean).join(" · ")}
            </Text>
            {wrong && !open && <Chip tone="red" label={t("question.needsFixing")} />}
          </Stack>
        </Touchable>
        {!cramped && arrows}
      </Inline>
      {cramped && arrows}
      {open && (
        <Stack style={styles.fields}>
          <QuestionFields {...{ question, questions, errors }} onChange={change} />
          {(question.showIf || count > 0) && (
            <Text variant="caption" color="muted">
              {t("question.orderBound")}
            </Text>
          )}
          <Inline wrap align="stretch">
            <Button
              grow
              variant="plainDanger"
              icon="trash-outline"
              label={t("question.remove")}
              onPress={() => setRemoving(true)}
            />
            <Button grow variant="secondary" label={t("common:done")} onPress={onToggle} />
          </Inline>
        </Stack>
      )}
      <Dialog
        visible={removing}
        icon="trash"
        tone="red"
        title={t("question.removeTitle")}
        message={warnings.filter(Boolean).join(" ")}
        confirmLabel={t("question.remove")}
        onClose={() => setRemoving(false)}
        onConfirm={() => onChange(withoutQuestion(questions, question))}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: { padding: 0, gap: 0 },
  line: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    paddingVertical: 12,
    borderRadius: radius.card,
  },
  number: {
    minWidth: 28,
    padding: 5,
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: tones.brand.fill,
  },
  arrows: { justifyContent: "flex-end" },
  words: { alignItems: "flex-start" },
  fields: { padding: 14, borderTopWidth: 1, borderTopColor: colors.border },
}));
