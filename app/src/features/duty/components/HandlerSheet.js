import { isWithin } from "@osr/domain/access";
import { useTranslation } from "react-i18next";
import { Avatar, OptionSheet, QueryState, Sheet } from "../../../components";
import { useHandlers } from "../hooks/useDuty";

export const optionOf = (t, { id, displayName, role }) => ({
  value: id,
  label: displayName,
  hint: t(`domain:role.${role}`),
  left: <Avatar name={displayName} />,
});

/** Offers those who may handle every one of `reports`, or nobody, which is null. */
export function HandlerSheet({ reports, value, onChange, onClose }) {
  const { t } = useTranslation("duty");
  const query = useHandlers();
  const title = t("handler.give");
  if (!query.data) {
    return (
      <Sheet {...{ title, onClose }}>
        <QueryState query={query} />
      </Sheet>
    );
  }
  const able = query.data.filter(({ reach }) => reports.every((report) => isWithin(reach, report)));
  const nobody = { value: null, label: t("handler.nobody"), icon: "remove", tone: "grey" };
  const options = [...able.map((person) => optionOf(t, person)), nobody];
  return <OptionSheet {...{ title, options, value, onChange, onClose }} />;
}
