import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton, IconTile, Row, RowGroup, Section } from "../../../components";
import { useCramped } from "../../../hooks/useWide";
import { useLatestFixes, usePlans } from "../hooks/useBoard";
import { Picture, placeAndDay } from "./EntryParts";

const PLANS_ON_HOME = 3;
const THUMBNAIL = { width: 52, height: 52 };
const TILES = {
  fixed: { name: "checkmark-circle", tone: "green" },
  planned: { name: "construct", tone: "purple" },
};

function Thumbnail({ entry: { state, beforePhotoId, afterPhotoId } }) {
  const id = state === "fixed" ? afterPhotoId : beforePhotoId;
  if (useCramped()) return null;
  return id ? <Picture id={id} style={THUMBNAIL} /> : <IconTile {...TILES[state]} size={52} />;
}

function EntryRows({ state, entries }) {
  const { t } = useTranslation("board");
  const navigation = useNavigation();
  if (entries.length === 0) return null;
  const showAll = (
    <IconButton
      icon="arrow-forward"
      color="link"
      label={t(`seeAll.${state}`)}
      style={{ marginVertical: -10 }}
      onPress={() => navigation.navigate("Board", { state })}
    />
  );
  return (
    <Section title={t(`heading.${state}`)} action={showAll}>
      <RowGroup>
        {entries.map((entry) => (
          <Row
            key={entry.id}
            left={<Thumbnail entry={entry} />}
            label={entry.title}
            hint={placeAndDay(entry)}
            onPress={() => navigation.navigate("BoardEntry", { id: entry.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export const LatestFixes = () => <EntryRows state="fixed" entries={useLatestFixes()} />;

export const LatestPlans = () => (
  <EntryRows state="planned" entries={usePlans().slice(0, PLANS_ON_HOME)} />
);
