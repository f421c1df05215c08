import { useTranslation } from "react-i18next";
import { Card, Stack, Text } from "../../../components";
import { formatDay } from "../../../helpers/dates";

const LONGEST_HEADING = 60;

/** A short first line with no full stop is the heading of its paragraph. */
function Paragraph({ text }) {
  const [first, ...rest] = text.split("\n");
  const headed = rest.length > 0 && first.length <= LONGEST_HEADING && !first.endsWith(".");
  return (
    <Stack gap={2}>
      {headed && <Text variant="strong">{first}</Text>}
      <Text selectable>{headed ? rest.join("\n") : text}</Text>
    </Stack>
  );
}

export function NoticeText({ notice: { text, version, publishedAt } }) {
  const { t } = useTranslation("consent");
  return (
    <Card>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
      <Text variant="caption" color="muted">
        {t("notice.version", { version, day: formatDay(publishedAt) })}
      </Text>
    </Card>
  );
}
