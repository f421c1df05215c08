import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, WhenLoaded } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { useCase } from "../hooks/useCase";

/** Shows `Form` for the report in the address, once it is loaded and the user's to fill in. */
export function WithCase({ title, Form, needsEvent }) {
  const { t } = useTranslation("incidents");
  const query = useCase(useRoute().params.reportId);
  const today = todayIn(useMe().org.timezone);
  return (
    <WhenLoaded {...{ title, query }}>
      {(report) =>
        report.handled && (report.incident || !needsEvent) ? (
          <Form {...{ title, report, today }} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="medkit"
              tone="grey"
              title={t(report.handled ? "eventFirst" : "notYours")}
            />
          </Screen>
        )
      }
    </WhenLoaded>
  );
}
