import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, Row, RowGroup, Screen } from "../../components";
import { LinkRow, LinkRows } from "../../components/LinkRows";
import { MoreOptions } from "../../components/MoreOptions";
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
const OPTIONAL_SCREENS = ["Payroll", "Sites", "NoticeEditor", "Letterhead"];

export default function AdminSetupScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { org } = useMe();
  const scroll = useRef(null);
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
      <MoreOptions hint={t("setup.moreHint")} scrollRef={scroll}>
        {OPTIONAL_SCREENS.map((name) => (
          <LinkRow key={name} name={name} />
        ))}
      </MoreOptions>
      <StorageFacts />
    </Screen>
  );
}
