import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TOUCH_TARGET } from "../../../assets/theme";
import { Button, Card, Icon, Inline, Stack, Text, Touchable } from "../../../components";
import { useTextScale } from "../../../hooks/useWide";
import { usePlans } from "../hooks/useBoard";
import { EntryText, MeTooButton } from "./EntryParts";

const SHOWN_AT_FIRST = 2;

/**
 * On a form, the open problems of its area. `onEnough` leaves the form with nothing sent. `brief`
 * shows only their titles until they are tapped, so that the questions below stay in view.
 */
export function KnownProblems({ areaId, brief, onEnough }) {
  const { t } = useTranslation("board");
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const [opened, setOpened] = useState(false);
  const words = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * useTextScale(),
    minHeight: TOUCH_TARGET,
  };
  const plans = usePlans().filter((plan) => areaId && plan.areaId === areaId);
  if (plans.length === 0) return null;
  if (brief && !opened) return <Titles plans={plans} onPress={() => setOpened(true)} />;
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

function Titles({ plans, onPress }) {
  const { t } = useTranslation("board");
  return (
    <Card tone="purple" aria-expanded={false} onPress={onPress}>
      <Inline>
        <Stack gap={2} style={{ flex: 1 }}>
          <Text variant="label" tone="purple">
            {t("heading.planned")}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {plans.map(({ title }) => title).join(" · ")}
          </Text>
        </Stack>
        <Icon name="chevron-down" size={18} color="muted" />
      </Inline>
    </Card>
  );
}
