import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { FieldError } from "./Field";
import { Stack } from "./Layout";
import { LeaveGuard } from "./LeaveGuard";
import { Screen } from "./Screen";
import { QueryState } from "./States";

/** Gives `children(data)` the whole screen once the query has something to show. Until then, `aside` shows. */
export function WhenLoaded({ title, query, aside, children }) {
  if (query.data !== undefined && query.error?.kind !== "refused") return children(query.data);
  return (
    <Screen title={title}>
      {aside}
      <QueryState query={query} />
    </Screen>
  );
}

/** A screen with one form: its button and any failure stay in view, and leaving asks first. */
export function FormScreen({ form, submitLabel, icon, unsaved = form.dirty, children, ...screen }) {
  const { t } = useTranslation();
  const footer = submitLabel && (
    <Stack grow gap={8}>
      <FieldError message={form.failure} />
      <Button icon={icon} label={submitLabel} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
  return (
    <Screen offlineMessage={submitLabel && t("offlineForm")} footer={footer} {...screen}>
      {children}
      <LeaveGuard when={Boolean(submitLabel) && unsaved} />
    </Screen>
  );
}
