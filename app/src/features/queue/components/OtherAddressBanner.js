import { useTranslation } from "react-i18next";
import { Banner, toast } from "../../../components";
import { useLocalReports, useOutbox } from "../hooks/useOutbox";
import { isForOtherAddress } from "../lib/records";

/** Any server can claim to be the old one at a new address, so the author decides. */
export function OtherAddressBanner() {
  const { t } = useTranslation("queue");
  const { outbox, readdress } = useOutbox();
  const stranded = useLocalReports().records.filter((each) =>
    isForOtherAddress(each, outbox.server),
  );
  if (stranded.length === 0) return null;
  const before = [...new Set(stranded.map(({ server }) => server))].join(", ");
  return (
    <Banner
      tone="amber"
      icon="swap-horizontal"
      title={t("otherAddress.title", { count: stranded.length })}
      message={t("otherAddress.message", { before, now: outbox.server })}
      action={{ label: t("otherAddress.send"), onPress: () => readdress().catch(toast.error) }}
    />
  );
}
