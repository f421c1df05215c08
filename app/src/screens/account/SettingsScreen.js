import { useTranslation } from "react-i18next";
import { Avatar, Row, RowGroup, Screen } from "../../components";
import { useMe } from "../../hooks/account/useMe";

export default function SettingsScreen() {
  const { t } = useTranslation("account");
  const { user } = useMe();
  return (
    <Screen title={t("settings.title")}>
      <RowGroup>
        <Row left={<Avatar name={user.displayName} />} label={user.displayName} hint={user.email} />
      </RowGroup>
    </Screen>
  );
}
