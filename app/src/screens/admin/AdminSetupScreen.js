import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, RowGroup, Screen, Stack } from "../../components";
import { LinkRow, LinkRows } from "../../components/LinkRows";
import {
  MailTrouble,
  SetupChecklist,
  StorageFacts,
  StorageTrouble,
  UrgentReach,
} from "../../features/admin";
import { useAreas } from "../../features/areas";
import { RollOut } from "../../features/enrolment";
import { NoticeNeeded } from "../../features/privacy";
import { useMe } from "../../hooks/useMe";

const MOST_NAMED = 3;
// A small organisation needs none of these, so they stay folded until they are asked for.
const OPTIONAL_SCREENS = ["Payroll", "Sites", "NoticeEditor", "Letterhead"];

export default function AdminSetupScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { org } = useMe();
  const [more, setMore] = useState(false);
  const scroll = useRef(null);
  const showUnfolded = () => more && scroll.current.scrollToEnd({ animated: false });
  const areas = useAreas().data?.filter(({ active }) => active) ?? [];
  const places =
    areas.length > MOST_NAMED
      ? t("areas.total", { total: areas.length })
      : areas.map(({ name }) => name).join(", ");
  return (
    <Screen title={t("link.AdminSetup.label")} scrollRef={scroll}>
      <RowGroup>
        <Row
          left={<IconTile name="business" size={56} />}
          label={org.name}
          hint={[places, t("organisation.hint")].filter(Boolean).join("\n")}
          onPress={() => navigation.navigate("Organisation")}
        />
      </RowGroup>
      <MailTrouble />
      <StorageTrouble />
      <NoticeNeeded />
      <SetupChecklist />
      <RollOut />
      <UrgentReach />
      <LinkRows title={t("setup.people")} screens={["Users", "Areas"]} />
      <LinkRows
        title={t("setup.reporting")}
        screens={["Templates", "Schedules", "Posters", "ResponseTimes", "Import"]}
      />
      <Stack onLayout={showUnfolded}>
        <RowGroup>
          <Row
            icon="options"
            tone="grey"
            label={t("setup.more")}
            hint={t("setup.moreHint")}
            aria-expanded={more}
            onPress={() => setMore(!more)}
          />
          {more && OPTIONAL_SCREENS.map((name) => <LinkRow key={name} name={name} />)}
        </RowGroup>
      </Stack>
      <StorageFacts />
    </Screen>
  );
}
