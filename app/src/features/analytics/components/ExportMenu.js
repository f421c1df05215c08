import { handledAreas } from "@osr/domain/access";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Row, Sheet, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useAreaNames } from "../../areas";
import { SeparatorField, useExport } from "../../transfer";
import { useFilterNames } from "../hooks/useFilter";
import { printOverview } from "../lib/printOverview";

/** `view` is the range, area and category of `overview`. */
export function ExportMenu({ overview, view }) {
  const { t } = useTranslation("analytics");
  const { user, org } = useMe();
  const [open, setOpen] = useState(false);
  const exporting = useExport();
  const names = useFilterNames(view);
  const ownAreas = useAreaNames()(handledAreas(user) ?? []).join(", ");
  const scope = [
    names.area ?? (ownAreas || t("filter.allAreas")),
    names.category ?? t("filter.allCategories"),
  ].join(" · ");
  const print = () => printOverview({ overview, scope, orgName: org.name }).catch(toast.error);
  const choices = [
    { id: "pdf", icon: "print", tone: "brand", run: print },
    { id: "reports", icon: "grid", tone: "green", run: () => exporting.save("reports", view) },
    {
      id: "actions",
      icon: "construct",
      tone: "purple",
      run: () => exporting.save("actions", view),
    },
  ];
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("export.title")}
        busy={Boolean(exporting.busy)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("export.title")} onClose={() => setOpen(false)}>
        {choices.map(({ id, icon, tone, run }) => (
          <Row
            key={id}
            flush
            {...{ icon, tone }}
            label={t(`export.${id}`)}
            hint={t(`export.${id}Hint`)}
            onPress={() => {
              setOpen(false);
              run();
            }}
          />
        ))}
        <SeparatorField value={exporting.separator} onChange={exporting.chooseSeparator} />
      </Sheet>
    </>
  );
}
