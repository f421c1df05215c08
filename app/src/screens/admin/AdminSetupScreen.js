import { useTranslation } from "react-i18next";
import { IconTile, Row, RowGroup, Screen } from "../../components";
import { LinkRows } from "../../components/LinkRows";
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

export default function AdminSetupScreen({ navigation }) {
  const { t } = useTranslation("admin");
  const { org } = useMe();
  const areas = useAreas().data?.filter(({ active }) => active) ?? [];
  const places =
    areas.length > MOST_NAMED
      ? t("areas.total", { total: areas.length })
      : areas.map(({ name }) => name).join(", ");
  return (
    <Screen title={t("link.AdminSetup.label")}>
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
      <LinkRows title={t("setup.people")} screens={["Users", "Payroll", "Areas", "Sites"]} />
      <LinkRows
        title={t("setup.reporting")}
        screens={[
          "Templates",
          "Schedules",
          "Posters",
          "ResponseTimes",
          "NoticeEditor",
          "Letterhead",
          "Import",
        ]}
      />
      <StorageFacts />
    </Screen>
  );
}
