import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../assets/theme";
import { EmptyState, Screen } from "../../components";
import { InboxList } from "../../components/triage/InboxList";
import { ReportView } from "../../components/triage/ReportView";
import { useWide } from "../../hooks/useWide";

/** On a wide window the open report sits beside the list, and its id is in the address. */
export default function InboxScreen({ route, navigation }) {
  const { t } = useTranslation("triage");
  const styles = useStyles();
  const wide = useWide();
  const focused = useIsFocused();
  const linkedId = route.params?.report;
  const openId = wide ? linkedId : undefined;
  const open = useCallback(
    ({ id }) =>
      wide ? navigation.setParams({ report: id }) : navigation.navigate("ReportDetail", { id }),
    [navigation, wide],
  );
  // An address copied on a desktop still leads to its report on a phone.
  useEffect(() => {
    if (wide || !linkedId || !focused) return;
    navigation.setParams({ report: undefined });
    open({ id: linkedId });
  }, [wide, linkedId, focused, navigation, open]);
  function close() {
    navigation.setParams({ report: undefined });
    navigation.setOptions({ title: t("inbox.title") });
  }
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : styles.rest}>
        <InboxList openId={openId} onOpen={open} />
      </View>
      {wide && (
        <View style={styles.rest}>
          {openId ? (
            <ReportView key={openId} id={openId} onOpen={open} onLeave={close} inPane />
          ) : (
            <Screen header={null} offlineMessage={null} contentStyle={styles.unchosen}>
              <EmptyState icon="reader" title={t("inbox.choose")} message={t("inbox.chooseHint")} />
            </Screen>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row" },
  list: { width: 420, borderRightWidth: 1, borderRightColor: colors.border },
  rest: { flex: 1 },
  unchosen: { flexGrow: 1, justifyContent: "center" },
}));
