import { factsOf } from "@osr/domain/answers";
import { useTranslation } from "react-i18next";
import { IconButton, QueryState, Row, RowGroup, Screen, toast } from "../../components";
import { CheckCard, printCheck, useCheck } from "../../features/checks";
import { AnswerList, DangerNotice } from "../../features/forms";
import { UnsentPhotos } from "../../features/queue";

export default function CheckDetailScreen({ route: { params }, navigation }) {
  const { t } = useTranslation("checks");
  const query = useCheck(params.id);
  const print = () => printCheck(query.data).catch(toast.error);
  return (
    <Screen
      title={t("check")}
      right={query.data && <IconButton icon="print-outline" label={t("print")} onPress={print} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(check) => (
          <>
            {params.sent && factsOf(check.template, check.answers).dangerNow && (
              <DangerNotice arrived />
            )}
            <CheckCard check={check} />
            {check.reportId && (
              <>
                <RowGroup>
                  <Row
                    icon="document-text"
                    tone="red"
                    label={t("report", { number: check.reportNumber })}
                    hint={t(check.seesReport ? "reportHint" : "reportElsewhere")}
                    onPress={
                      check.seesReport
                        ? () => navigation.navigate("ReportDetail", { id: check.reportId })
                        : undefined
                    }
                  />
                </RowGroup>
                <UnsentPhotos reportId={check.reportId} />
              </>
            )}
            <AnswerList report={check} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
