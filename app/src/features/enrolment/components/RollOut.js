import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, Section } from "../../../components";
import { useRollOut } from "../hooks/useSlips";

/** For Admin setup, while anyone has still to sign in. */
export function RollOut() {
  const { t } = useTranslation("enrolment");
  const navigation = useNavigation();
  const { people, waiting } = useRollOut().data ?? {};
  if (!waiting) return null;
  return (
    <Section quiet title={t("rollOut.title")}>
      <RowGroup>
        <Row
          icon="hourglass"
          tone="amber"
          label={t("rollOut.waiting", { count: waiting, people })}
          hint={t("rollOut.seeWho")}
          onPress={() => navigation.navigate("Users", { show: "invited" })}
        />
        <Row
          icon="print"
          tone="teal"
          label={t("slip.title")}
          hint={t("slips.hint")}
          onPress={() => navigation.navigate("Slips")}
        />
      </RowGroup>
    </Section>
  );
}
