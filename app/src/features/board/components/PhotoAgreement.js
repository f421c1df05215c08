import { useTranslation } from "react-i18next";
import { Banner, Button, Inline } from "../../../components";
import { PhotoStrip } from "../../photos";
import { usePhotoAnswer, useReportOnBoard } from "../hooks/useBoard";

function Question({ report }) {
  const { t } = useTranslation("board");
  const answering = usePhotoAnswer(report.id);
  const { chosen, agreement } = useReportOnBoard(report.id).data ?? {};
  if (!agreement) return null;
  const photoIds = [...new Set(Object.values(chosen).filter(Boolean))];
  const answerButton = (agree, label) => (
    <Button
      grow
      variant="secondary"
      label={label}
      busy={answering.isPending && answering.variables.agree === agree}
      onPress={() => answering.mutate({ agree, photoIds })}
    />
  );
  return (
    <Banner
      tone={agreement === "waiting" ? "amber" : "grey"}
      icon="images"
      title={t(`agreement.${agreement}`)}
      message={t("agreement.why")}
    >
      <PhotoStrip photos={report.photos.filter(({ id }) => photoIds.includes(id))} />
      <Inline wrap align="stretch">
        {agreement !== "declined" && answerButton(false, t("agreement.no"))}
        {agreement !== "agreed" && answerButton(true, t("agreement.yes"))}
      </Inline>
    </Banner>
  );
}

/** Asks a hidden author about the photos that were chosen for the board. Either answer can change. */
export const PhotoAgreement = ({ report }) =>
  report.mine && report.confidential && <Question report={report} />;
