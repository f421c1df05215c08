import { useTranslation } from "react-i18next";
import { Banner, Text } from "../../../components";
import { formatElapsed, formatInstant } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { useUpkeep } from "../hooks/useUpkeep";

const MOST_NAMED = 5;

/** Says that mail is failing, and for whom. Shows nothing while it is not. */
export function MailTrouble() {
  const { t } = useTranslation("upkeep");
  const { server, people = [] } = useUpkeep()?.mail ?? {};
  if (!server && people.length === 0) return null;
  const lines = people
    .slice(0, MOST_NAMED)
    .map(({ cause, displayName, email }) => t(`cause.${cause}`, { name: displayName, email }));
  if (people.length > MOST_NAMED) lines.push(t("more", { total: people.length - MOST_NAMED }));
  return (
    <Banner
      tone="red"
      icon="mail"
      title={t(server ? "mailFailing" : "mailUndelivered")}
      message={
        server && t("mailFailingSince", { when: formatInstant(server.since), reply: server.reply })
      }
    >
      {lines.map((line) => (
        <Text key={line} variant="caption" tone="red">
          {line}
        </Text>
      ))}
    </Banner>
  );
}

export function StorageTrouble() {
  const { t } = useTranslation("upkeep");
  const { disk, backup } = useUpkeep() ?? {};
  if (!disk?.low && !backup?.trouble) return null;
  const title = t(disk?.low ? "lowDisk" : `backupTrouble.${backup.trouble}`);
  return <Banner tone="red" icon="alert-circle" title={title} message={t("tellOperator")} />;
}

/** The age of the last backup and the free space, where the server looks after them. */
export function StorageFacts() {
  const { t } = useTranslation("upkeep");
  const { disk, backup } = useUpkeep() ?? {};
  if (!disk) return null;
  const made = backup?.madeAt && {
    when: formatInstant(backup.madeAt),
    age: formatElapsed(backup.madeAt),
  };
  const facts = [
    backup && (made ? t("backupMade", made) : t("noBackup")),
    t("free", { amount: formatNumber(disk.freeBytes / 1e9) }),
  ];
  return (
    <Text variant="caption" color="muted" center>
      {facts.filter(Boolean).join("\n")}
    </Text>
  );
}
