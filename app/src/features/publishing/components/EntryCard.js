import { useTranslation } from "react-i18next";
import { Card, Chip, Inline, Stack, Text } from "../../../components";
import { EntryText, Picture, placeAndDay } from "../../board";
import { picturesOf } from "../lib/sides";

const TONES = { fixed: "green", planned: "purple", reopened: "amber", ended: "grey" };
const PHOTO = { width: "100%", aspectRatio: 4 / 3 };

/** An entry as everyone sees it, with `children` below. In a list it is `brief`. */
export function EntryCard({ entry, brief, children, ...card }) {
  const { t } = useTranslation("publishing");
  const pictures = picturesOf(entry);
  const state = entry.state === "planned" && entry.wordedAs === "fixed" ? "reopened" : entry.state;
  return (
    <Card {...card}>
      <Inline wrap>
        <Chip label={t(`state.${state}`)} tone={TONES[state]} />
        <Text variant="caption" color="muted">
          {placeAndDay(entry)}
        </Text>
      </Inline>
      <Text variant="title">{entry.title}</Text>
      <EntryText entry={entry} numberOfLines={brief ? 3 : undefined} />
      {pictures.length > 0 && (
        <Inline align="flex-start">
          {pictures.map(({ side, id }) => (
            <Stack key={side} grow gap={4} style={brief && { maxWidth: "50%" }}>
              <Picture id={id} size={brief ? "thumbnail" : "full"} style={PHOTO} />
              <Text variant="label" color="muted">
                {t(`side.${side}`)}
              </Text>
            </Stack>
          ))}
        </Inline>
      )}
      {children}
    </Card>
  );
}
