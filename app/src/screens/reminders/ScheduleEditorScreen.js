import { formsForStaff } from "@osr/domain/form-choice";
import { newSchedule, RULES } from "@osr/domain/reminders";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  ChoiceButtons,
  EmptyState,
  FormScreen,
  QueryState,
  RowGroup,
  Screen,
  SelectField,
  SwitchRow,
  toast,
} from "../../components";
import { areaOptions, useAreas } from "../../features/areas";
import { useTemplates } from "../../features/forms";
import {
  DailyFields,
  DeleteScheduleButton,
  EVERY_DAY,
  hourName,
  useSaveSchedule,
  useSchedules,
  weekdayOptions,
} from "../../features/schedules";
import { useShiftOptions } from "../../features/shifts";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useMe";

const BLANK = { templateId: null, areaIds: [], rule: "weekly", hourLocal: 9, active: true };
const FRIDAY = 5;
const SHORTEST_MONTH = 28;

const numbered = (first, last, labelOf) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index).map((value) => ({
    value,
    label: labelOf(value),
  }));

export default function ScheduleEditorScreen({ route, navigation }) {
  const { t } = useTranslation("reminders");
  const id = route.params?.id;
  const schedules = useSchedules();
  const templates = useTemplates();
  const areas = useAreas();
  const found = id ? schedules.data?.find((one) => one.id === id) : BLANK;
  // Kept once found, so that the editor stays open while its schedule is being deleted.
  const [lastFound, setLastFound] = useState(found);
  if (found && found !== lastFound) setLastFound(found);
  const awaited = [templates, areas].find(({ data }) => !data);
  if (lastFound && !awaited) {
    return (
      <Editor
        schedule={lastFound}
        templates={formsForStaff(templates.data)}
        areas={areas.data}
        navigation={navigation}
      />
    );
  }
  const toList = { label: t("schedules.title"), onPress: () => navigation.popTo("Schedules") };
  return (
    <Screen title={t(id ? "editor.edit" : "editor.add")}>
      <QueryState query={awaited ?? schedules}>
        {() => <EmptyState icon="alarm" title={t("editor.missing")} action={toList} />}
      </QueryState>
    </Screen>
  );
}

function Editor({ schedule, templates, areas, navigation }) {
  const { t } = useTranslation("reminders");
  const { org } = useMe();
  const save = useSaveSchedule();
  const shifts = useShiftOptions();
  const [done, setDone] = useState(false);
  function finish(message) {
    toast.success(message);
    setDone(true);
  }
  const form = useForm({
    schema: newSchedule,
    record: {
      ...schedule,
      weekdays: schedule.weekdays ?? EVERY_DAY,
      skipHolidays: schedule.skipHolidays ?? false,
      shiftIds: schedule.shiftIds ?? [],
      weekday: schedule.weekday ?? FRIDAY,
      dayOfMonth: schedule.dayOfMonth ?? 1,
    },
    async onSubmit(changes, whole) {
      await save.mutateAsync(schedule.id ? { ...changes, id: schedule.id } : whole);
      finish(t("common:saved"));
    },
  });
  useEffect(() => {
    if (done) navigation.popTo("Schedules");
  }, [done, navigation]);

  const { rule, dayOfMonth, areaIds } = form.values;
  return (
    <FormScreen
      title={t(schedule.id ? "editor.edit" : "editor.add")}
      form={form}
      submitLabel={t("common:save")}
      unsaved={form.dirty && !done}
    >
      <Card style={{ gap: 16 }}>
        <SelectField
          required
          label={t("editor.form")}
          options={templates.map(({ id, title }) => ({ value: id, label: title }))}
          valueLabel={schedule.templateTitle}
          {...form.field("templateId")}
        />
        <ChoiceButtons
          label={t("editor.rule")}
          options={RULES.map((value) => ({ value, label: t(`editor.rules.${value}`) }))}
          {...form.field("rule")}
        />
        {rule === "daily" && <DailyFields form={form} />}
        {rule === "weekly" && (
          <SelectField
            label={t("editor.weekday")}
            options={weekdayOptions()}
            {...form.field("weekday")}
          />
        )}
        {rule === "monthly" && (
          <SelectField
            label={t("editor.dayOfMonth")}
            help={dayOfMonth > SHORTEST_MONTH ? t("editor.shortMonths") : undefined}
            options={numbered(1, 31, String)}
            searchable={false}
            {...form.field("dayOfMonth")}
          />
        )}
        <SelectField
          label={t("editor.hour")}
          help={t("editor.zone", {
            zone: (schedule.timezone ?? org.timezone).replaceAll("_", " "),
          })}
          options={numbered(0, 23, hourName)}
          searchable={false}
          {...form.field("hourLocal")}
        />
        <SelectField
          multiple
          label={t("editor.areas")}
          help={t("editor.areasHelp")}
          valueLabel={areaIds.length === 0 ? t("schedules.everyone") : undefined}
          options={areaOptions(areas, schedule.areaIds)}
          {...form.field("areaIds")}
        />
        {shifts.length > 0 && (
          <SelectField
            multiple
            label={t("siteSetup:shifts.title")}
            help={t("siteSetup:schedule.shiftsHelp")}
            valueLabel={t("siteSetup:schedule.everyShift")}
            options={shifts}
            {...form.field("shiftIds")}
          />
        )}
      </Card>
      {schedule.id && (
        <RowGroup>
          <SwitchRow
            label={t("editor.active")}
            hint={t("editor.activeHint")}
            value={form.values.active}
            onChange={(active) => form.set("active", active)}
          />
        </RowGroup>
      )}
      {schedule.id && (
        <DeleteScheduleButton id={schedule.id} onDeleted={() => finish(t("removal.done"))} />
      )}
    </FormScreen>
  );
}
