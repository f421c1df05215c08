import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Banner, QueryState, Section } from "../../components";
import { LanguageButton } from "../../features/signIn";
import { useTemplates } from "../../features/forms";
import { LeaveButton } from "../../features/guests";
import { UnsentBanner } from "../../features/queue";
import { FormList, HomeFrame } from "../../features/reporting";
import { useRefreshAll } from "../../hooks/usePullToRefresh";

export default function GuestHomeScreen({ navigation }) {
  const { t } = useTranslation("reporting");
  const templates = useTemplates();
  useEffect(() => navigation.setOptions({ title: t("home.title") }), [navigation, t]);
  const fill = ({ id, version }) => navigation.navigate("FillForm", { templateId: id, version });
  return (
    <HomeFrame onRefresh={useRefreshAll()}>
      <UnsentBanner
        canReport={templates.data?.length > 0}
        onShowAll={() => navigation.navigate("MyReports", { show: "all" })}
        onOpenDraft={(clientId) => navigation.navigate("FillForm", { clientId })}
      />
      <Banner tone="blue" message={t("guests:home.replies")} />
      <Section title={t("home.send")}>
        <QueryState query={templates}>
          {(forms) => <FormList templates={forms} onChoose={fill} />}
        </QueryState>
      </Section>
      <LanguageButton />
      <LeaveButton />
    </HomeFrame>
  );
}
