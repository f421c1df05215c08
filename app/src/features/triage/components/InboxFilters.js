import { handlingReach } from "@osr/domain/access";
import { CATEGORIES, SENT_STATUSES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../../assets/theme";
import {
  Button,
  Chip,
  ChoiceChips,
  Field,
  Inline,
  SelectField,
  Sheet,
  SwitchRow,
  Touchable,
} from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useAreas, useSiteOptions } from "../../areas";
import { useTemplates } from "../../forms";
import { areaOptions, optionsOf, severityOptions } from "../../reports";

const ANY = "";

function useFilterOptions({ siteId }) {
  const { t } = useTranslation("triage");
  const reach = handlingReach(useMe().user);
  const handled = reach.areaIds;
  const areas = (useAreas().data ?? [])
    .filter(({ id }) => handled?.includes(id) ?? true)
    .filter((area) => !siteId || area.siteId === siteId);
  const sites = useSiteOptions(reach);
  const noArea = handled || siteId ? [] : [{ value: NO_AREA, label: t("domain:noArea") }];
  const forms = useTemplates({ withRetired: true }).data ?? [];
  return {
    handler: ["me", "nobody"].map((value) => ({ value, label: t(`duty:filter.${value}`) })),
    templateId: forms.map(({ id, title }) => ({ value: id, label: title })),
    siteId: sites,
    areaId: [...noArea, ...areaOptions(areas)],
    category: optionsOf(t, "category", CATEGORIES),
    status: optionsOf(t, "status", SENT_STATUSES),
    severity: severityOptions(t),
    overdue: [{ value: true, label: t("flag.overdue") }],
  };
}

/** Each choice applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ inbox, onClose }) {
  const { t } = useTranslation("triage");
  const options = useFilterOptions(inbox.filters);
  const filter = (name) => ({
    label: t(`filter.${name}`),
    options: [{ value: ANY, label: t("filter.any") }, ...options[name]],
    value: inbox.filters[name] ?? ANY,
    onChange: (value) => inbox.setFilter(name, value),
  });
  const footer = (
    <>
      <Button grow variant="secondary" label={t("filter.clear")} onPress={inbox.clearFilters} />
      <Button grow label={t("filter.show")} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t("filter.title")} footer={footer} onClose={onClose}>
      <Field label={t("filter.handler")}>
        <ChoiceChips {...filter("handler")} />
      </Field>
      {options.siteId.length > 0 && <SelectField {...filter("siteId")} />}
      <SelectField {...filter("areaId")} />
      <SelectField {...filter("templateId")} />
      <SwitchRow
        flush
        label={t("filter.overdue")}
        value={inbox.filters.overdue}
        onChange={(value) => inbox.setFilter("overdue", value)}
      />
      {["category", "severity", "status"].map((name) => (
        <Field key={name} label={t(`filter.${name}`)}>
          <ChoiceChips {...filter(name)} />
        </Field>
      ))}
    </Sheet>
  );
}

/** Keeps every filter in sight, so that a short list is never taken for a quiet day. */
export function ActiveFilters({ inbox }) {
  const { t } = useTranslation("triage");
  const options = useFilterOptions(inbox.filters);
  const active = Object.entries(inbox.filters)
    .map(([name, value]) => [name, options[name].find((option) => option.value === value)?.label])
    .filter(([, label]) => label);
  if (active.length === 0) return null;
  return (
    <Inline wrap style={styles.filters}>
      {active.map(([name, label]) => (
        <Touchable
          key={name}
          label={t("filter.remove", { label })}
          onPress={() => inbox.setFilter(name, undefined)}
          style={styles.target}
        >
          <Chip label={label} tone="brand" icon="close" />
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: 0, marginVertical: -10 },
  target: { minHeight: TOUCH_TARGET, maxWidth: "100%", justifyContent: "center" },
});
