import { handlingReach } from "@osr/domain/access";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { IconButton, PagedList, Screen, SearchField, Segments } from "../../../components";
import { statusLook } from "../../../constants/appearance";
import { useMe } from "../../../hooks/useMe";
import { useWide } from "../../../hooks/useWide";
import { CoveringNote } from "../../duty";
import { BellButton } from "../../notifications";
import { ReportCard } from "../../reports";
import { SEGMENTS } from "../hooks/useInbox";
import { ActiveFilters, FilterSheet } from "./InboxFilters";
import { InboxChips } from "./InboxChips";
import { InboxTable } from "./InboxTable";

const LONGEST_SEARCH = 200;
const AROUND_WORDS = 128;
const LETTER_WIDTH = 7;

function emptyState(t, inbox, user) {
  const words = (name) => ({ title: t(`empty.${name}`), message: t(`empty.${name}Hint`) });
  if (handlingReach(user).areaIds?.length === 0) {
    return { icon: "location", ...words("noAreas") };
  }
  if (inbox.filterCount > 0) {
    const action = { label: t("filter.clear"), onPress: inbox.clearFilters };
    return { icon: "options", ...words("filtered"), action };
  }
  if (inbox.searching) return { icon: "search", ...words("search") };
  if (inbox.segment === "all") return words("all");
  return { icon: "checkmark-done", tone: "green", ...words(inbox.segment) };
}

/** The dots give way where they would push a segment onto a second line. */
function useSegments(inbox) {
  const { t } = useTranslation("triage");
  const { width, fontScale } = useWindowDimensions();
  const segments = Object.keys(SEGMENTS).map((value) => ({
    value,
    label: t(`segment.${value}`),
    count: inbox.countOf(value) || undefined,
  }));
  const words = segments.flatMap(({ label, count }) => [label, count ?? []].flat()).join(" ");
  if (width < AROUND_WORDS + words.length * LETTER_WIDTH * fontScale) return segments;
  const toneOf = ({ value }) => statusLook[SEGMENTS[value]?.[0]]?.tone ?? "grey";
  return segments.map((segment) => ({ ...segment, tone: toneOf(segment) }));
}

export function InboxList({ inbox, openId, onOpen }) {
  const { t } = useTranslation("triage");
  const { user } = useMe();
  const wide = useWide();
  const [filtering, setFiltering] = useState(false);
  const segments = useSegments(inbox);
  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t("filter.title")}
      badge={inbox.filterCount}
      onPress={() => setFiltering(true)}
    />
  );
  const search = (
    <SearchField
      label={t("inbox.search")}
      maxLength={LONGEST_SEARCH}
      value={inbox.search}
      onChange={inbox.setSearch}
    />
  );
  const statuses = (
    <Segments
      label={t("filter.status")}
      options={segments}
      value={inbox.segment}
      onChange={inbox.setSegment}
    />
  );
  const notes = (
    <>
      {inbox.filterCount > 0 && <ActiveFilters inbox={inbox} />}
      {user.coveredAreaIds && <CoveringNote />}
    </>
  );
  const renderCard = useCallback(
    (report) => <ReportCard report={report} onPress={onOpen} Extra={InboxChips} />,
    [onOpen],
  );
  const list = { query: inbox.list, empty: emptyState(t, inbox, user) };
  return (
    <Screen
      title={t("inbox.title")}
      left={<BellButton />}
      right={filterButton}
      scroll={false}
      maxWidth={wide ? "100%" : undefined}
    >
      {wide ? (
        <InboxTable {...list} {...{ openId, onOpen, notes }} tools={[search, statuses]} />
      ) : (
        <PagedList
          {...list}
          header={
            <>
              {search}
              {statuses}
              {notes}
            </>
          }
          renderItem={renderCard}
        />
      )}
      {filtering && <FilterSheet inbox={inbox} onClose={() => setFiltering(false)} />}
    </Screen>
  );
}
