import { useIsFocused } from "@react-navigation/native";
import { memo, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../assets/theme";
import { EmptyState, Screen } from "../../components";
import { InboxList, ReportView, useInbox } from "../../features/triage";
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
  // Turning a tablet or zooming in keeps the pane, and with it what is being typed there.
  const [paneId, setPaneId] = useState();
  if (paneId !== linkedId && (wide || !linkedId)) setPaneId(linkedId);
  const openId = paneId === linkedId ? linkedId : undefined;
  const open = useCallback(
    ({ id }) =>
      wide ? navigation.setParams({ report: id }) : navigation.navigate("ReportDetail", { id }),
    [navigation, wide],
  );
  // An address copied on a desktop still leads to its report on a phone.
  useEffect(() => {
    if (openId || !linkedId || !focused) return;
    navigation.setParams({ report: undefined });
    open({ id: linkedId });
  }, [openId, linkedId, focused, navigation, open]);
  const close = useCallback(() => {
    navigation.setParams({ report: undefined });
    navigation.setOptions({ title: t("inbox.title") });
  }, [navigation, t]);
  const hasRows = inbox.list.data?.pages[0].items.length > 0;
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : openId ? styles.hidden : styles.rest}>
        <InboxList inbox={inbox} openId={openId} onOpen={open} />
      </View>
      {(wide || Boolean(openId)) && (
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
  hidden: { display: "none" },
  unchosen: { flexGrow: 1, justifyContent: "center" },
}));
