import { newArea } from "@osr/domain/areas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  FormSheet,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  SelectField,
  SwitchRow,
  TextField,
} from "../../components";
import { AreaDependents } from "../../features/admin";
import { namedOption, useAreas, useSaveArea, useSites } from "../../features/areas";
import { useForm } from "../../hooks/useForm";

const NEW_AREA = { ownName: "", active: true, siteId: null };

export default function AreasScreen() {
  const { t } = useTranslation("admin");
  const areas = useAreas();
  const [editing, setEditing] = useState(null);
  return (
    <Screen
      title={t("link.Areas.label")}
      onRefresh={areas.refetch}
      footer={
        <Button grow icon="add" label={t("areas.add")} onPress={() => setEditing(NEW_AREA)} />
      }
    >
      <QueryState query={areas}>
        {(list) => <AreaList areas={list} onOpen={setEditing} />}
      </QueryState>
      {editing && (
        <AreaSheet
          area={areas.data?.find(({ id }) => id === editing.id) ?? editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

function AreaList({ areas, onOpen }) {
  const { t } = useTranslation("admin");
  const inUse = areas.filter(({ active }) => active);
  const retired = areas.filter(({ active }) => !active);
  const rows = (list, tone) => (
    <RowGroup>
      {list.map((area) => (
        <Row
          key={area.id}
          icon="location"
          tone={tone}
          label={area.active ? area.ownName : area.name}
          hint={area.active && area.supervised === false ? t("areas.unsupervised") : undefined}
          onPress={() => onOpen(area)}
        />
      ))}
    </RowGroup>
  );
  const groups = [...new Set(inUse.map(({ group }) => group))];
  const sectionOf = (name) => (
    <Section key={name} quiet title={name}>
      {rows(
        inUse.filter(({ group }) => group === name),
        "green",
      )}
    </Section>
  );
  return (
    <>
      {inUse.length > 0 ? (
        groups[0] ? (
          groups.map(sectionOf)
        ) : (
          rows(inUse, "green")
        )
      ) : (
        <EmptyState
          icon="location"
          tone="green"
          title={t("areas.none")}
          message={t("areas.noneHint")}
        />
      )}
      {retired.length > 0 && (
        <Section quiet title={t("areas.retired")}>
          {rows(retired, "grey")}
        </Section>
      )}
    </>
  );
}

function AreaSheet({ area, onClose }) {
  const { t } = useTranslation("admin");
  const save = useSaveArea();
  const sites = (useSites().data ?? []).map(namedOption);
  const form = useForm({
    schema: newArea,
    record: { name: area.ownName, active: area.active, siteId: area.siteId ?? null },
    onSubmit: (changes) => save.mutateAsync({ id: area.id, ...changes }).then(onClose),
  });
  return (
    <FormSheet title={area.id ? t("areas.edit") : t("areas.add")} form={form} onClose={onClose}>
      <TextField
        label={t("areas.name")}
        autoFocus={!area.id}
        onSubmitEditing={form.submit}
        {...form.field("name")}
      />
      {sites.length > 0 && (
        <SelectField
          label={t("sites:site")}
          help={area.id && t("siteSetup:area.moveHelp")}
          options={[...sites, { value: null, label: t("siteSetup:area.noSite") }]}
          {...form.field("siteId")}
        />
      )}
      {area.id && (
        <SwitchRow
          flush
          label={t("areas.inUse")}
          hint={t("areas.inUseHint")}
          value={form.values.active}
          onChange={(active) => form.set("active", active)}
        />
      )}
      {area.id && area.active && !form.values.active && <AreaDependents areaId={area.id} />}
    </FormSheet>
  );
}
