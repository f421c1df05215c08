import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useReportStep } from "../../reports";

/** Starts a step: at once if it needs no input, on another screen, or else in the form named by `open`. */
export function useSteps(id, report) {
  const { t } = useTranslation("triage");
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const atOnce = {
    review: useReportStep(id, "review"),
    confirm: useReportStep(id, "confirm"),
    keep_with_management: useReportStep(id, "keep_with_management"),
  };

  function take(name) {
    if (name in atOnce) {
      const onSuccess = () => toast.success(t(`done.${name}`));
      atOnce[name].mutate(undefined, { onSuccess, onError: (error) => toast.error(error) });
    } else if (name === "add_action") {
      navigation.navigate("ActionEditor", { reportId: id });
    } else if (name === "report_again") {
      navigation.navigate("FillForm", {
        templateId: report.templateId,
        followUpOf: id,
        ...(report.areaId && { areaId: report.areaId }),
        ...(report.confidential && { confidential: "true" }),
        ...(report.managementOnly && { managementOnly: "true" }),
      });
    } else {
      setOpen(name);
    }
  }

  return { open, take, close: () => setOpen(null), isBusy: (name) => atOnce[name]?.isPending };
}
