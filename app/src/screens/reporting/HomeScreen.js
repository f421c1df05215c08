import { mainFormOf } from "@osr/domain/form-choice";
import { FIXED_STATUSES, OPEN_STATUSES } from "@osr/domain/model";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { FigureCard, Inline, QueryState, Section } from "../../components";
import { ResetNotice } from "../../features/account";
import { useActionCounts } from "../../features/actions";
import { LatestFixes, LatestPlans } from "../../features/board";
import { useTemplates } from "../../features/forms";
import { UnsentBanner } from "../../features/queue";
import { ReminderList } from "../../features/reminders";
import { FormList, HomeFrame } from "../../features/reporting";
import { useRefreshAll } from "../../hooks/usePullToRefresh";
import { useOwnCounts } from "../../features/reports";

export default function HomeScreen({ navigation }) {
  const { t, i18n } = useTranslation("reporting");
  const refresh = useRefreshAll();
  const templates = useTemplates();
  const counts = useOwnCounts().data;
  const actions = useActionCounts().data?.mine;
  useEffect(() => navigation.setOptions({ title: t("home.title") }), [navigation, t]);

  const total = (statuses) => counts && statuses.reduce((sum, status) => sum + counts[status], 0);
  const fill = ({ id, version }) => navigation.navigate("FillForm", { templateId: id, version });
  const showMine = (show) => () => navigation.navigate("MyReports", { show });
  const offersMain = templates.data?.some(({ category }) => category === "unsafe_condition");
  function reportUnsafe() {
    const main = mainFormOf(templates.data, i18n.language);
    return main ? fill(main) : navigation.navigate("FillForm", {});
  }

  return (
    <HomeFrame
      action={offersMain && { label: t("home.main"), onPress: reportUnsafe }}
      onRefresh={refresh}
    >
      <ResetNotice onPress={() => navigation.navigate("Settings")} />
      <UnsentBanner
        canReport={templates.data?.length > 0}
        onShowAll={showMine("all")}
        onOpenDraft={(clientId) => navigation.navigate("FillForm", { clientId })}
      />
      <Inline wrap align="stretch">
        <FigureCard
          icon="time"
          label={t("home.open")}
          value={total(OPEN_STATUSES)}
          onPress={showMine("open")}
        />
        <FigureCard
          icon="checkmark-circle"
          tone="green"
          label={t("home.fixed")}
          value={counts && total(FIXED_STATUSES) - (counts.fixFailed ?? 0) - (counts.noFix ?? 0)}
          onPress={showMine("fixed")}
        />
        <FigureCard
          icon="construct"
          tone={actions?.overdue ? "red" : "purple"}
          label={
            actions?.overdue
              ? t("home.actionsOverdue", { count: actions.overdue })
              : t("home.actions")
          }
          value={actions?.open}
          onPress={() => navigation.navigate("Actions", { view: "mine" })}
        />
      </Inline>
      <ReminderList />
      <Section title={t("home.send")}>
        <QueryState query={templates}>
          {(forms) => <FormList templates={forms} onChoose={fill} />}
        </QueryState>
      </Section>
      <LatestFixes />
      <LatestPlans />
    </HomeFrame>
  );
}
