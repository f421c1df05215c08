import { useContext, useState } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, makeStyles } from "../assets/theme";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useWide } from "../hooks/useWide";
import { Header } from "./Header";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "./keyboard";
import { Inline } from "./Layout";
import { OfflineStrip } from "./OfflineStrip";
import { ScreenPlace } from "./ScreenPlace";

/** The centred column that content keeps to on a wide window. */
export const columnStyle = {
  width: "100%",
  maxWidth: CONTENT_WIDTH,
  alignSelf: "center",
  padding: 16,
};

// With less, as over a keyboard in landscape, a pinned footer would hide the field being typed in.
const LEAST_HEIGHT_FOR_FOOTER = 200;
// Room for the error or hint under the field being typed in.
const BELOW_FIELD = 40;

/**
 * The frame of every screen. `header` and `offlineMessage` replace the usual ones (`null` for none);
 * `scroll={false}` leaves scrolling and padding to the child.
 */
export function Screen({
  title,
  left,
  right,
  onBack,
  maxWidth = CONTENT_WIDTH,
  header = <Header {...{ title, left, right, onBack, maxWidth }} />,
  offlineMessage,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  style,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const aboveTabs = useContext(ScreenPlace).inTabs && !wide;
  const refreshControl = usePullToRefresh(onRefresh);
  const [short, setShort] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs || footer ? 0 : insets.bottom,
  };
  // Only a phone scrolls the field being typed in clear of the footer.
  const measureFooter = ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height);
  const buttons = footer ? (
    <View
      onLayout={Platform.OS === "web" ? undefined : measureFooter}
      style={[styles.footer, { paddingBottom: aboveTabs ? 0 : insets.bottom }]}
    >
      <Inline wrap align="stretch" gap={10} style={[columnStyle, styles.buttons, { maxWidth }]}>
        {footer}
      </Inline>
    </View>
  ) : null;
  // A hidden screen measures as nothing.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setShort(layout.height < LEAST_HEIGHT_FOR_FOOTER);
  const pinned = !(short && scroll);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]}>
      {header}
      {offlineMessage !== null && <OfflineStrip message={offlineMessage} />}
      <View style={[styles.body, edges]} onLayout={measure}>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={BELOW_FIELD + (pinned && footer ? footerHeight : 0)}
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.content, { maxWidth }, contentStyle]}
          >
            {children}
            {!pinned && footer ? (
              <Inline wrap align="stretch" gap={10}>
                {footer}
              </Inline>
            ) : null}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {pinned && buttons}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { gap: 12 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: { paddingVertical: 10 },
}));
