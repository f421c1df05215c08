import { readingReach } from "@osr/domain/access";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, Sheet, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useAreas } from "../../areas";
import { FormatField, useExport } from "../../transfer";
import { useFilterNames } from "../hooks/useFilter";
import { printOverview } from "../lib/printOverview";

/**
 * `query` is the overview's, and `filter` its site, area and category. The screen follows the server at a
 * slow pace, so each export reloads it first: then the screen, the page and the files agree.
 * `more` adds the choices of a later feature, as `{ busy, rows(close) }`.
 */
export function ExportMenu({ query, filter, more }) {
  const { t } = useTranslation("analytics");
  const { user, org } = useMe();
  const [open, setOpen] = useState(false);
  const [reloading, setReloading] = useState(false);
  const exporting = useExport();
  const names = useFilterNames(filter);
  const reach = readingReach(user);
  const inView = (useAreas().data ?? []).filter(
    ({ id, siteId }) => reach.areaIds?.includes(id) && siteId === (filter.siteId ?? siteId),
  );
  const ownAreas = inView.map(({ name }) => name).join(", ");
  const scope = [
    names.site,
    names.area ?? (ownAreas || t("filter.allAreas")),
    names.category ?? t("filter.allCategories"),
  ]
    .filter(Boolean)
    .join(" · ");
  const save =
    (kind) =>
    ({ from, to }) =>
      exporting.save(kind, { ...filter, from, to });
  const print = (overview) =>
    printOverview({ overview, scope, orgName: org.name }).catch(toast.error);
  async function reloadAnd(run) {
    setOpen(false);
    setReloading(true);
    // Without a connection this gives the figures that are on screen.
    const { data = query.data } = await query.refetch();
    setReloading(false);
    run(data);
  }
  const choices = [
    { id: "pdf", icon: "print", tone: "brand", run: print },
    { id: "reports", icon: "grid", tone: "green", run: save("reports") },
    {
      id: "actions",
      icon: "construct",
      tone: "purple",
      run: save("actions"),
    },
    { id: "hazards", icon: "warning", tone: "amber", run: save("hazards") },
  ];
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("export.title")}
        busy={reloading || Boolean(exporting.busy || more?.busy)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("export.title")} onClose={() => setOpen(false)}>
        {more?.rows(() => setOpen(false))}
        {choices.map(({ id, icon, tone, run }) => (
          <Row
            key={id}
            flush
            {...{ icon, tone }}
            label={t(`export.${id}`)}
            hint={t(`export.${id}Hint`)}
            onPress={() => reloadAnd(run)}
          />
        ))}
        <FormatField {...exporting.choice} />
      </Sheet>
    </>
  );
}
