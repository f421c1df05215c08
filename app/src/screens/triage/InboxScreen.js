import { useIsFocused } from "@react-navigation/native";
import { memo, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../assets/theme";
import { EmptyState, Screen } from "../../components";
import { InboxList } from "../../components/triage/InboxList";
import { ReportView } from "../../components/triage/ReportView";
import { useInbox } from "../../hooks/triage/useInbox";
import { useWide } from "../../hooks/useWide";

// Typing a search leaves the open report alone.
const OpenReport = memo(ReportView);

/** On a wide window the open report sits beside the list, and its id is in the address. */
export default function InboxScreen({ route, navigation }) {
  const { t } = useTranslation("triage");
  const styles = useStyles();
  const wide = useWide();
  const inbox = useInbox();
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
  const close = useCallback(() => {
    navigation.setParams({ report: undefined });
    navigation.setOptions({ title: t("inbox.title") });
  }, [navigation, t]);
  const hasRows = inbox.list.data?.pages[0].items.length > 0;
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : styles.rest}>
        <InboxList inbox={inbox} openId={openId} onOpen={open} />
      </View>
      {wide && (
        <View style={styles.rest}>
          {openId ? (
            <OpenReport key={openId} id={openId} onOpen={open} onLeave={close} inPane />
          ) : null}
          {!openId && hasRows && (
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
  panes: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  list: { width: 420, borderRightWidth: 1, borderRightColor: colors.border },
  rest: { flex: 1 },
  unchosen: { flexGrow: 1, justifyContent: "center" },
}));
