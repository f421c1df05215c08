import { useTranslation } from "react-i18next";
import { Banner, Button, Screen, Text, WhenLoaded } from "../../components";
import { MeTooButton } from "../../features/board";
import { EntryPoster, HandlerTools, useEntry, useShareEntry } from "../../features/publishing";

function Entry({ entry, onRefresh }) {
  const { t } = useTranslation("publishing");
  const { ref, share, busy } = useShareEntry(t("pictureName"));
  const open = entry.state === "planned";
  const footer = entry.state !== "ended" && (
    <>
      {open && <MeTooButton grow entry={entry} />}
      <Button
        grow
        variant={open ? "secondary" : "primary"}
        icon="share-outline"
        label={t("share")}
        busy={busy}
        onPress={share}
      />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer} onRefresh={onRefresh}>
      <EntryPoster ref={ref} entry={entry} />
      {open && (
        <Text variant="caption" color="muted" center aria-live="polite">
          {t(entry.meToo ? "board:meToo.following" : "meTooHint")}
        </Text>
      )}
      {entry.state === "ended" && <Banner tone="amber" message={t("endedHint")} />}
      {entry.reportId && <HandlerTools entry={entry} />}
    </Screen>
  );
}

export default function BoardEntryScreen({ route }) {
  const { t } = useTranslation("publishing");
  const query = useEntry(route.params.id);
  return (
    <WhenLoaded title={t("title")} query={query}>
      {(entry) => <Entry entry={entry} onRefresh={query.refetch} />}
    </WhenLoaded>
  );
}
