import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  IconButton,
  Inline,
  PagedList,
  Screen,
  Segments,
  SelectField,
} from "../../components";
import { areaOptions, useAreas } from "../../features/areas";
import { EntryCard, useEntryList, usePrintNotice } from "../../features/publishing";

const STATES = ["fixed", "planned"];
const EVERY_AREA = "all";

export default function BoardScreen({ route, navigation }) {
  const { t } = useTranslation("publishing");
  const state = STATES.find((each) => each === route.params?.state) ?? "fixed";
  const [areaId, setAreaId] = useState(EVERY_AREA);
  const areas = useAreas().data ?? [];
  const area = areas.find(({ id }) => id === areaId);
  const query = useEntryList({ state, areaId: area?.id });
  const printing = usePrintNotice();

  const printButton = query.data?.pages[0].items.length > 0 && (
    <IconButton
      icon="print-outline"
      label={t("print")}
      busy={printing.isPending}
      onPress={() => printing.mutate(area)}
    />
  );
  const filters = (
    <>
      <Segments
        label={t("show")}
        options={STATES.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={state}
        onChange={(chosen) => navigation.setParams({ state: chosen })}
      />
      {areas.length > 1 && (
        <SelectField
          label={t("area")}
          options={[{ value: EVERY_AREA, label: t("everyArea") }, ...areaOptions(areas, [])]}
          value={areaId}
          onChange={setAreaId}
        />
      )}
    </>
  );
  const renderEntry = (entry) => (
    <EntryCard
      brief
      entry={entry}
      onPress={() => navigation.navigate("BoardEntry", { id: entry.id })}
    >
      {(entry.meToo || entry.voices > 0) && (
        <Inline wrap>
          {entry.meToo && <Chip tone="blue" icon="notifications" label={t("followed")} />}
          {entry.voices > 0 && <Chip label={t("board:voices", { count: entry.voices })} />}
        </Inline>
      )}
    </EntryCard>
  );
  return (
    <Screen title={t("title")} right={printButton} scroll={false}>
      <PagedList
        query={query}
        header={filters}
        renderItem={renderEntry}
        empty={{ icon: "megaphone", title: t(`empty.${state}`), message: t("call") }}
      />
    </Screen>
  );
}
