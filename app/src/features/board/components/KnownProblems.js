import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TOUCH_TARGET } from "../../../assets/theme";
import { Button, Card, Inline, Text, Touchable } from "../../../components";
import { useTextScale } from "../../../hooks/useWide";
import { usePlans } from "../hooks/useBoard";
import { EntryText, MeTooButton } from "./EntryParts";

const SHOWN_AT_FIRST = 2;

/** On a form, the open problems of its area. `onEnough` leaves the form with nothing sent. */
export function KnownProblems({ areaId, onEnough }) {
  const { t } = useTranslation("board");
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const words = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * useTextScale(),
    minHeight: TOUCH_TARGET,
  };
  const plans = usePlans().filter((plan) => areaId && plan.areaId === areaId);
  if (plans.length === 0) return null;
  const shown = all ? plans : plans.slice(0, SHOWN_AT_FIRST);
  return (
    <Card tone="purple">
      <Text role="heading" aria-level={2} variant="label" tone="purple">
        {t("heading.planned")}
      </Text>
      {shown.map((plan) => (
        <Inline key={plan.id} wrap role="group" aria-label={plan.title}>
          <Touchable
            style={words}
            onPress={() => navigation.navigate("BoardEntry", { id: plan.id })}
          >
            <Text variant="strong">{plan.title}</Text>
            <EntryText entry={plan} variant="caption" color="muted" numberOfLines={2} />
          </Touchable>
          <MeTooButton entry={plan} />
        </Inline>
      ))}
      {shown.length < plans.length && (
        <Button variant="plain" label={t("common:showMore")} onPress={() => setAll(true)} />
      )}
      {plans.some(({ meToo }) => meToo) && (
        <>
          <Text variant="caption" aria-live="polite">
            {`${t("meToo.following")} ${t("meToo.onlyIfNew")}`}
          </Text>
          <Button variant="secondary" label={t("meToo.enough")} onPress={onEnough} />
        </>
      )}
    </Card>
  );
}
