import { ACCIDENT_INDICATORS, WORK_INDICATORS } from "@osr/domain/indicators";
import { useTranslation } from "react-i18next";
import { FigureCard, Inline } from "../../../components";
import { indicatorText, targetText } from "../lib/words";

const LOOKS = {
  met: { icon: "checkmark-circle", tone: "green" },
  missed: { icon: "close-circle", tone: "red" },
};
const UNJUDGED = { icon: "stats-chart", tone: "grey" };

/** The whole year's six indicators, each against its target. */
export function YearFigures({ figures, onOpen }) {
  const { t } = useTranslation("indicators");
  const { verdicts, targets, previous } = figures;
  const hintsOf = (name) =>
    [
      `${previous.year}: ${indicatorText(name, previous[name])}`,
      targets[name] !== null && targetText(name, targets[name]),
      verdicts[name] && t(`verdict.${verdicts[name]}`),
    ].filter(Boolean);
  return [ACCIDENT_INDICATORS, WORK_INDICATORS].map((names) => (
    <Inline key={names[0]} wrap align="stretch">
      {names.map((name) => (
        <FigureCard
          key={name}
          {...(LOOKS[verdicts[name]] ?? UNJUDGED)}
          label={t(`name.${name}`)}
          value={indicatorText(name, figures[name])}
          hints={hintsOf(name)}
          hintRoom={Math.max(...names.map((each) => hintsOf(each).length))}
          onPress={() => onOpen(name, figures)}
        />
      ))}
    </Inline>
  ));
}
