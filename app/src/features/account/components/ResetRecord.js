import { useTranslation } from "react-i18next";
import { Banner, Row, RowGroup, Section, Text } from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { useNow } from "../../../hooks/useNow";

// It cannot be dismissed, or whoever used the code could hide it from the account's owner.
const NOTICE_MS = 3 * 24 * 60 * 60 * 1000;

const howOf = (t, { way, issuedBy }) =>
  t(`resets.${way}`, { name: issuedBy ?? t("domain:formerMember") });

/** For Home, in the days after someone got into the account without its password. */
export function ResetNotice({ onPress }) {
  const { t } = useTranslation("account");
  const { resets = [] } = useMe();
  const now = useNow();
  const [latest] = resets;
  if (!latest || now - Date.parse(latest.at) > NOTICE_MS) return null;
  return (
    <Banner
      tone="amber"
      icon="key"
      title={t("resets.notice", { count: resets.length, when: formatInstant(latest.at) })}
      message={`${howOf(t, latest)}. ${t("resets.effect")}`}
      onPress={onPress}
    />
  );
}

export function ResetRecord() {
  const { t } = useTranslation("account");
  const { resets = [] } = useMe();
  if (resets.length === 0) return null;
  return (
    <Section quiet title={t("resets.title")}>
      <RowGroup>
        {resets.map((reset, index) => (
          <Row
            key={index}
            icon="key"
            tone="amber"
            label={formatInstant(reset.at)}
            hint={howOf(t, reset)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {`${t("resets.effect")} ${t("resets.advice")}`}
      </Text>
    </Section>
  );
}
