import { useTranslation } from "react-i18next";
import { Chip, IconTile } from "../../../components";

const LOOKS = {
  open: { tone: "purple", icon: "construct" },
  overdue: { tone: "red", icon: "construct" },
  done: { tone: "green", icon: "checkmark" },
  cancelled: { tone: "grey", icon: "close" },
};

/* `of` is an action or a course. */
const stateOf = (of) => (of.overdue ? "overdue" : of.status);

export function StateTile({ of, training }) {
  const { tone, icon } = LOOKS[stateOf(of)];
  return <IconTile tone={tone} name={training && of.status === "open" ? "school" : icon} />;
}

export function StateChip({ of }) {
  const { t } = useTranslation("actions");
  const label = of.overdue ? t("overdue") : t(`domain:actionStatus.${of.status}`);
  return <Chip label={label} tone={LOOKS[stateOf(of)].tone} />;
}
