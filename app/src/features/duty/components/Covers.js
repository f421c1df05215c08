import { can, endsCover } from "@osr/domain/access";
import { newCover } from "@osr/domain/duty";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import {
  Button,
  Card,
  Chip,
  DateField,
  Dialog,
  FormSheet,
  Inline,
  SelectField,
  Text,
  toast,
} from "../../../components";
import { formatDay, todayIn } from "../../../helpers/dates";
import { useForm } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { useAreaNames } from "../../areas";
import { useAddCover, useCovers, useEndCover, useHandlers } from "../hooks/useDuty";
import { optionOf } from "./HandlerSheet";

export function CoverCard({ cover }) {
  const { t } = useTranslation("duty");
  const { user } = useMe();
  const [asking, setAsking] = useState(false);
  const end = useEndCover();
  const line = t("cover.line", { cover: cover.cover.displayName, away: cover.user.displayName });
  const ending = t(cover.current ? "cover.end" : "cover.callOff");
  return (
    <Card>
      <Text variant="strong">{line}</Text>
      <Inline wrap>
        <Chip
          tone={cover.current ? "green" : "blue"}
          label={t(cover.current ? "cover.current" : "cover.coming")}
        />
        <Text variant="caption" color="muted" style={{ flexGrow: 1, flexShrink: 1 }}>
          {t("cover.days", { from: formatDay(cover.from), to: formatDay(cover.to) })}
        </Text>
        {endsCover(user, cover) && (
          <Button variant="plainDanger" label={ending} onPress={() => setAsking(true)} />
        )}
      </Inline>
      <Dialog
        visible={asking}
        icon="calendar"
        tone="red"
        title={line}
        message={t("cover.endHint")}
        error={end.error && errorText(end.error)}
        confirmLabel={ending}
        busy={end.isPending}
        onConfirm={() => end.mutate(cover.id, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}

export function CoverSheet({ onClose }) {
  const { t } = useTranslation("duty");
  const { user, org } = useMe();
  const handlers = useHandlers();
  const people = handlers.data ?? [];
  const areaNames = useAreaNames();
  const add = useAddCover();
  const today = todayIn(org.timezone);
  const forAnyone = can(user, "handleAllAreas");
  const form = useForm({
    schema: newCover,
    initial: { userId: forAnyone ? null : user.id, coverId: null, from: today, to: "" },
    async onSubmit(cover) {
      await add.mutateAsync(cover);
      onClose();
      toast.success(t("cover.added"));
    },
  });
  const away = people
    .filter(({ id, ownAreaIds }) => (forAnyone ? ownAreaIds.length > 0 : id === user.id))
    .map((person) => ({ ...optionOf(t, person), hint: areaNames(person.ownAreaIds).join(", ") }));
  const others = people.filter(({ id }) => id !== form.values.userId);
  return (
    <FormSheet title={t("cover.add")} {...{ form, onClose }}>
      <SelectField required label={t("cover.away")} options={away} {...form.field("userId")} />
      <SelectField
        required
        label={t("cover.by")}
        help={handlers.isLoadingError ? errorText(handlers.error) : t("cover.byHint")}
        options={others.map((person) => optionOf(t, person))}
        {...form.field("coverId")}
      />
      <DateField required label={t("cover.from")} min={today} {...form.field("from")} />
      <DateField required label={t("cover.to")} min={form.values.from} {...form.field("to")} />
    </FormSheet>
  );
}

/** Says why the Inbox holds other areas' reports. */
export function CoveringNote() {
  const { t } = useTranslation("duty");
  const { user } = useMe();
  return useCovers()
    .data?.filter(({ current, coverId }) => current && coverId === user.id)
    .map((cover) => (
      <Text key={cover.id} variant="caption" color="muted">
        {t("cover.yours", { away: cover.user.displayName, to: formatDay(cover.to) })}
      </Text>
    ));
}
