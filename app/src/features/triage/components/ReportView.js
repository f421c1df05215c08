import { kindOf } from "@osr/domain/question-kinds";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, QueryState, Screen } from "../../../components";
import { useSecondDraw } from "../../../hooks/useSecondDraw";
import { ActionSection } from "../../actions";
import { PhotoAgreement, ReportOnBoard } from "../../board";
import { SensitiveAnswers } from "../../consent";
import { HandlerRow } from "../../duty";
import { AnswerList, DangerNotice } from "../../forms";
import { useMarkSeen } from "../../notifications";
import { useReport } from "../../reports";
import { useCaseFile } from "../hooks/useCaseFile";
import { useLatestComment } from "../hooks/useLatestComment";
import { useSteps } from "../hooks/useSteps";
import { Comments } from "./Comments";
import { EventSection } from "./EventSection";
import { Findings } from "./Findings";
import { PassOnBanner, SecondLookBanner } from "./ManagementBanners";
import { LinkedReports, SimilarReports } from "./RelatedReports";
import { ReportHead } from "./ReportHead";
import { MainSteps, mainStepsOf, OtherSteps } from "./StepButtons";
import { StepForm } from "./StepForm";
import { Timeline } from "./Timeline";
import { WaitingBanner } from "./WaitingBanner";

/** Whether the head card leaves answers out, as with a form of the organisation's own making. */
const saysMoreThanHead = ({ template, answers }) =>
  template.questions.some(
    (question) =>
      !question.meaning &&
      !kindOf(question).fills &&
      answers.some(({ questionId }) => questionId === question.id),
  );

// These three parts are redrawn only when the report changes, and not as each step begins and ends.
const Opening = memo(function Opening({ report }) {
  return (
    <>
      {report.mine && report.dangerNow && report.status === "submitted" && (
        <DangerNotice arrived areaId={report.areaId} />
      )}
      <PhotoAgreement report={report} />
      <ReportHead report={report} />
    </>
  );
});

const Work = memo(function Work({ report }) {
  return (
    <>
      <EventSection report={report} />
      {report.sensitive && <SensitiveAnswers report={report} />}
      {saysMoreThanHead(report) && <AnswerList report={report} />}
      <ActionSection report={report} />
      <ReportOnBoard report={report} />
      <Findings report={report} />
    </>
  );
});

const History = memo(function History({ report, onOpen, latestComment, atOnce }) {
  if (!useSecondDraw(atOnce)) return null;
  return (
    <>
      {report.steps.includes("add_action") && <SimilarReports report={report} onOpen={onOpen} />}
      <LinkedReports report={report} onOpen={onOpen} />
      <Timeline report={report} />
      <Comments report={report} latestRef={latestComment} />
      {!saysMoreThanHead(report) && !report.sensitive && <AnswerList report={report} />}
    </>
  );
});

/**
 * One report, as a screen or as the Inbox's second pane. `onOpen` shows another report, and
 * `onLeave` is called when a step has put this one out of the user's sight.
 */
export function ReportView({ id, onOpen, onLeave, inPane, atComments }) {
  const { t } = useTranslation("triage");
  const query = useReport(id);
  const report = query.error?.kind === "refused" ? undefined : query.data;
  const steps = useSteps(id, report);
  const caseFile = useCaseFile();
  const [scroll, latestComment] = useLatestComment(id, report, atComments);
  useMarkSeen({ reportId: id });

  const printButton = report && (
    <IconButton
      icon="print-outline"
      label={t("caseFile.print")}
      busy={caseFile.isPending}
      onPress={() => caseFile.mutate(report)}
    />
  );
  const hasFooter = report && mainStepsOf(report).length > 0;
  return (
    <Screen
      title={report ? t("detail.title", { number: report.number }) : t("detail.untitled")}
      left={inPane && <IconButton icon="close" label={t("detail.close")} onPress={onLeave} />}
      right={printButton}
      offlineMessage={t("detail.offline")}
      scrollRef={scroll}
      onRefresh={query.refetch}
      footer={hasFooter && <MainSteps report={report} steps={steps} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            <Opening report={report} />
            <PassOnBanner report={report} steps={steps} />
            <WaitingBanner report={report} />
            <HandlerRow report={report} />
            <SecondLookBanner report={report} steps={steps} />
            <Work report={report} />
            <OtherSteps report={report} steps={steps} />
            <History {...{ report, onOpen, latestComment }} atOnce={atComments} />
            <StepForm
              report={report}
              step={steps.open}
              onClose={steps.close}
              onOpen={onOpen}
              onLeave={onLeave}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
