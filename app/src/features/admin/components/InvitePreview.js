import { readInvitee } from "@osr/domain/accounts";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Icon, Inline, Stack, Text } from "../../../components";
import { addressesIn } from "../lib/addresses";

const SHOWN_AT_FIRST = 8;

/** What was understood of pasted text, with the mistakes first. */
export function InvitePreview({ pasted }) {
  const { t } = useTranslation("admin");
  const [showsAll, setShowsAll] = useState(false);
  const entries = useMemo(
    () => addressesIn(pasted).map((typed) => ({ typed, ...readInvitee(typed) })),
    [pasted],
  );
  if (entries.length === 0) return null;
  const people = entries.filter(({ email }) => email);
  const sorted = [...entries.filter(({ email }) => !email), ...people];
  const shown = showsAll ? sorted : sorted.slice(0, SHOWN_AT_FIRST);
  return (
    <Stack gap={6}>
      <Text variant="strong">{t("invite.understood", { count: people.length })}</Text>
      {shown.map(({ typed, email, displayName }, index) => (
        <Inline key={index} gap={8}>
          <Icon
            name={email ? "checkmark-circle" : "alert-circle"}
            tone={email ? "green" : "red"}
            size={18}
          />
          <Text variant="caption" color={email ? "text" : "danger"} style={{ flex: 1 }}>
            {email
              ? [displayName, email].filter(Boolean).join(" · ")
              : t("invite.notAnAddress", { typed })}
          </Text>
        </Inline>
      ))}
      {shown.length < sorted.length && (
        <Button
          variant="plain"
          label={t("invite.showAll", { total: sorted.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
