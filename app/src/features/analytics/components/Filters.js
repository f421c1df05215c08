import { can, readingReach } from "@osr/domain/access";
import { dayRange, DEFAULT_RANGE_DAYS } from "@osr/domain/analytics";
import { CATEGORIES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, TOUCH_TARGET } from "../../../assets/theme";
import {
  ChoiceChips,
  DateField,
  FormSheet,
  Icon,
  Inline,
  OptionSheet,
  Text,
  Touchable,
} from "../../../components";
import { categoryLook } from "../../../constants/appearance";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { useWide } from "../../../hooks/useWide";
import { namedOption, useAreas, useSiteOptions } from "../../areas";
import { useNamedRanges } from "../hooks/useNamedRanges";

const CUSTOM = "custom";
const PRESETS = ["30", String(DEFAULT_RANGE_DAYS), "365"];
export const FIVE_YEARS = "1826";

const rangeOptions = (t, names) => names.map((value) => ({ value, label: t(`range.${value}`) }));

/** A phone's row fits four chips. There the other ranges are under Custom, and show once chosen. */
function RangeChips({ filter, onChange, onCustom }) {
  const { t } = useTranslation("analytics");
  const wide = useWide();
  const { ranges, chosen } = useNamedRanges(filter);
  const value = filter.days ?? chosen ?? CUSTOM;
  const more = [FIVE_YEARS, ...Object.keys(ranges)].filter((name) => wide || name === value);
  const choose = (name) => onChange(ranges[name] ?? { days: name, from: undefined, to: undefined });
  return (
    <ChoiceChips
      label={t("filter.range")}
      options={rangeOptions(t, [...PRESETS, ...more, CUSTOM])}
      value={value}
      onChange={(name) => (name === CUSTOM ? onCustom() : choose(name))}
    />
  );
}

/** `children` take the place of the category filter. */
export function Filters({ filter, onChange, onCustom, children }) {
  const { t } = useTranslation("analytics");
  const { user } = useMe();
  const { data: areas = [] } = useAreas();
  const handled = readingReach(user).areaIds;
  const sites = useSiteOptions(readingReach(user));
  const { siteId } = filter;
  const areaOptions = [
    { value: undefined, label: t(handled ? "filter.myAreas" : "filter.allAreas") },
    ...areas
      .filter(({ id }) => handled?.includes(id) ?? true)
      .filter((area) => !siteId || area.siteId === siteId)
      .map(namedOption),
    ...(can(user, "seeAllAreas") && !siteId ? [{ value: NO_AREA, label: t("domain:noArea") }] : []),
  ];
  const categoryOptions = [
    { value: undefined, label: t("filter.allCategories") },
    ...CATEGORIES.map((value) => ({
      ...{ value, ...categoryLook[value] },
      label: t(`domain:category.${value}`),
    })),
  ];
  return (
    <Inline wrap gap={0} style={{ justifyContent: "space-between", marginVertical: -6 }}>
      <View style={{ flexShrink: 1 }}>
        <RangeChips {...{ filter, onChange, onCustom }} />
      </View>
      <Inline wrap gap={0} style={{ columnGap: 6, flexShrink: 1 }}>
        {(sites.length > 0 || siteId) && (
          <FilterPill
            title={t("sites:site")}
            options={[{ value: undefined, label: t("sites:allSites") }, ...sites]}
            value={siteId}
            onChange={(chosen) => onChange({ siteId: chosen, areaId: undefined })}
          />
        )}
        <FilterPill
          title={t("filter.area")}
          options={areaOptions}
          value={filter.areaId}
          onChange={(areaId) => onChange({ areaId })}
        />
        {children ?? (
          <FilterPill
            title={t("filter.category")}
            options={categoryOptions}
            value={filter.category}
            onChange={(category) => onChange({ category })}
          />
        )}
      </Inline>
    </Inline>
  );
}

export function FilterPill({ title, options, value, onChange }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  const color = value ? "onTint" : "text";
  return (
    <>
      <Touchable label={`${title}: ${label}`} onPress={() => setOpen(true)} style={styles.target}>
        <Inline gap={4} style={[styles.pill, value && styles.narrowed]}>
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={14} color={color} />
        </Inline>
      </Touchable>
      {open && (
        <OptionSheet {...{ title, options, value, onChange }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function RangeSheet({ range, onChange, onClose }) {
  const { t } = useTranslation("analytics");
  const { ranges, chosen } = useNamedRanges(range);
  function show(days) {
    onChange({ ...days, days: undefined });
    onClose();
  }
  const form = useForm({
    schema: dayRange,
    initial: { from: range?.from ?? "", to: range?.to ?? "" },
    onSubmit: show,
  });
  return (
    <FormSheet title={t("filter.dates")} submitLabel={t("filter.apply")} {...{ form, onClose }}>
      <ChoiceChips
        label={t("filter.calendar")}
        options={rangeOptions(t, Object.keys(ranges))}
        value={chosen}
        onChange={(name) => show(ranges[name])}
      />
      <DateField label={t("filter.from")} {...form.field("from")} />
      <DateField label={t("filter.to")} {...form.field("to")} />
    </FormSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrowed: { backgroundColor: colors.tint, borderColor: colors.tint },
  label: { flexShrink: 1 },
}));
