import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Dialog, toast } from "../../../components";
import { installUpdate } from "../../../helpers/newRelease";
import { i18n } from "../../../locales/i18n";
import { APP_VERSION } from "../../../redux/version";

/** Says when the server is newer than the app. It can be closed, since a report must never wait. */
export function UpdateNotice() {
  const { t } = useTranslation("support");
  const { behind, tooOld } = useSelector((state) => state.version);
  const [closed, setClosed] = useState(false);
  const [updating, setUpdating] = useState(false);
  useEffect(() => void (behind && toast.info(i18n.t("support:update.behind"))), [behind]);

  function update() {
    setUpdating(true);
    installUpdate().catch((error) => {
      setUpdating(false);
      toast.error(error);
    });
  }
  const how = installUpdate ? "" : ` ${t("update.ask")}`;
  return (
    <Dialog
      visible={tooOld && !closed}
      icon="cloud-download"
      title={t("update.title")}
      message={t("update.message", { version: APP_VERSION }) + how}
      confirmLabel={t("update.now")}
      cancelLabel={t("update.later")}
      busy={updating}
      onConfirm={installUpdate && update}
      onClose={() => setClosed(true)}
    />
  );
}
