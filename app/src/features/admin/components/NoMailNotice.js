import { useTranslation } from "react-i18next";
import { Banner, Text } from "../../../components";
import { isLocalOnly } from "../../../helpers/server";
import { useMe } from "../../../hooks/useMe";
import { useSession } from "../../../hooks/useSession";

export function NoMailNotice() {
  const { t } = useTranslation("admin");
  const { server } = useSession();
  if (useMe().sendsMail) return null;
  return (
    <Banner tone="amber" icon="mail" title={t("invite.noMail")} message={t("invite.noMailHint")}>
      <Text selectable variant="strong" tone="amber" center>
        {`${server}/app/`}
      </Text>
      {isLocalOnly(server) && (
        <Text variant="caption" tone="amber">
          {t("invite.onlyHere")}
        </Text>
      )}
    </Banner>
  );
}
