import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import {
  Button,
  Dialog,
  FormSheet,
  QueryState,
  Row,
  RowGroup,
  Section,
  Text,
  TextField,
} from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useDelete, useSave } from "../hooks/useSetup";

/**
 * The sites or the shifts, each of which opens in a sheet. `kind` has the `resource`, the rows' `look`,
 * the `schema` and `blank` of its form, and any `Fields` that follow the name.
 */
export function NamedList({ kind, query, hintOf }) {
  const { t } = useTranslation("siteSetup");
  const { resource } = kind;
  const [editing, setEditing] = useState(null);
  const rowOf = (one) => (
    <Row
      key={one.id}
      {...kind.look}
      label={one.name}
      hint={hintOf?.(one)}
      onPress={() => setEditing(one)}
    />
  );
  return (
    <Section title={t(`${resource}.title`)}>
      <Text variant="caption" color="muted">
        {t(`${resource}.intro`)}
      </Text>
      <QueryState query={query}>
        {(list) => list.length > 0 && <RowGroup>{list.map(rowOf)}</RowGroup>}
      </QueryState>
      <Button
        variant="secondary"
        icon="add"
        label={t(`${resource}.add`)}
        onPress={() => setEditing(kind.blank)}
      />
      {editing && (
        <Editor
          kind={kind}
          record={query.data?.find(({ id }) => id === editing.id) ?? editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}

function Editor({ kind: { resource, schema, Fields }, record, onClose }) {
  const { t } = useTranslation("siteSetup");
  const { id } = record;
  const save = useSave(resource);
  const removal = useDelete(resource);
  const [asking, setAsking] = useState(false);
  const form = useForm({
    schema,
    record,
    onSubmit: (changes, whole) => save.mutateAsync(id ? { ...changes, id } : whole).then(onClose),
  });
  return (
    <FormSheet title={t(`${resource}.${id ? "edit" : "add"}`)} form={form} onClose={onClose}>
      <TextField required label={t(`${resource}.name`)} autoFocus={!id} {...form.field("name")} />
      {Fields && <Fields form={form} />}
      {id && (
        <Button
          variant="plainDanger"
          label={t(`${resource}.remove`)}
          onPress={() => setAsking(true)}
        />
      )}
      <Dialog
        visible={asking}
        icon="trash"
        tone="red"
        title={t(`${resource}.removeTitle`, { name: record.name })}
        message={t(`${resource}.removeMessage`)}
        error={removal.error && errorText(removal.error)}
        confirmLabel={t(`${resource}.remove`)}
        busy={removal.isPending}
        onConfirm={() => removal.mutate(id, { onSuccess: onClose })}
        onClose={() => setAsking(false)}
      />
    </FormSheet>
  );
}
