import { DAYS_TO_ACT } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { Banner, FigureCard, Inline, Row, RowGroup } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { FirstReports } from "./FirstReports";
import { SkippedRows } from "./SkippedRows";

const MOST_NAMED = 12;

const firstOf = (names) =>
  names.slice(0, MOST_NAMED).join(" · ") + (names.length > MOST_NAMED ? " …" : "");

function Figures({ result, done }) {
  const { t } = useTranslation("transfer");
  const skipped = result.skipped.length;
  const figures = [
    [done ? "imported" : "toImport", result.imported, "checkmark-circle", "green"],
    [done ? "updated" : "toUpdate", result.updated, "create", "purple"],
    ["already", result.alreadyImported, "repeat", "blue"],
    ["skipped", skipped, "alert-circle", skipped > 0 ? "red" : "grey"],
  ];
  return [figures.slice(0, 2), figures.slice(2)].map((pair, at) => (
    <Inline key={at} wrap align="stretch">
      {pair.map(([name, count, icon, tone]) => (
        <FigureCard
          key={name}
          {...{ icon, tone }}
          label={t(`figure.${name}`)}
          value={formatNumber(count)}
        />
      ))}
    </Inline>
  ));
}

/** What the whole file comes to. A date that was misread shows here first. */
function FileFacts({ result: { range, avgDaysToClose, dates } }) {
  const { t } = useTranslation("transfer");
  if (!range) return null;
  return (
    <RowGroup>
      <Row
        icon="calendar"
        label={`${formatDay(range.from)} – ${formatDay(range.to)}`}
        hint={t("range")}
      />
      {avgDaysToClose !== null && (
        <Row icon="timer" label={t("daysToClose", { days: formatNumber(avgDaysToClose, 2) })} />
      )}
      {dates.map(({ field, column, order, example }) => (
        <Row
          key={field}
          icon="swap-horizontal"
          label={`${column}: ${t(`dateOrder.${order}`)}`}
          hint={
            example[order] &&
            t("dateOrder.means", { written: example.written, day: formatDay(example[order]) })
          }
        />
      ))}
    </RowGroup>
  );
}

/** What an import would do or, when `done`, has done. */
export function ImportOutcome({ result, done }) {
  const { t } = useTranslation("transfer");
  const { newAreas, preview, skipped } = result;
  const notices = [
    ["open", result.open, "blue", "file-tray"],
    ["actionsWithoutOwner", result.actionsWithoutOwner, "amber", "person"],
    ["actionsWithoutDate", result.actionsWithoutDate, "amber", "calendar"],
    ["workedOn", result.workedOn, "amber", "lock-closed"],
    ["newAreas", newAreas.length, "blue", "location", firstOf(newAreas)],
    [
      "otherCategories",
      result.otherCategories,
      "amber",
      undefined,
      t("otherWordings", { wordings: firstOf(result.otherWordings) }),
    ],
  ];
  return (
    <>
      <Figures {...{ result, done }} />
      <FileFacts result={result} />
      {notices
        .filter(([, count]) => count > 0)
        .map(([name, count, tone, icon, message]) => (
          <Banner
            key={name}
            {...{ tone, icon, message }}
            title={t(name, { count, days: DAYS_TO_ACT })}
          />
        ))}
      {!done && preview.length > 0 && <FirstReports preview={preview} />}
      {skipped.length > 0 && <SkippedRows skipped={skipped} />}
    </>
  );
}
