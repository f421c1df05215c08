import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCramped } from "../hooks/useWide";
import { IconButton } from "./Button";
import { Inline, Stack } from "./Layout";
import { Overlay } from "./Overlay";
import { Screen } from "./Screen";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

/**
 * `pinned` stays under the title while the content scrolls, `tall` keeps the height steady, and
 * `preventSwipe` stops a swipe from closing it. `inPane` shows the same content as the second of
 * `Panes`.
 */
export function Sheet({ visible = true, inPane, title, onClose, footer, children, ...panel }) {
  const { pinned, tall, preventSwipe } = panel;
  const { t } = useTranslation();
  const cramped = useCramped();
  if (!visible) return null;
  const close = <IconButton icon="close" label={t("close")} onPress={onClose} />;
  if (inPane) {
    return (
      <Screen {...{ title, footer }} left={close} offlineMessage={null}>
        {children}
      </Screen>
    );
  }
  const header = (
    <>
      <Inline gap={0} style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant={cramped ? "heading" : "title"}
          style={styles.title}
        >
          {title}
        </Text>
        {close}
      </Inline>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
    </>
  );
  const buttons = footer ? (
    <Inline wrap align="stretch" style={styles.footer}>
      {footer}
    </Inline>
  ) : null;
  return (
    <Overlay label={title} onClose={onClose}>
      <SheetPanel
        header={header}
        footer={buttons}
        tall={tall}
        preventSwipe={preventSwipe}
        onClose={onClose}
      >
        <Stack gap={14} style={styles.body}>
          {children}
        </Stack>
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 4 },
  title: { flex: 1 },
  pinned: { paddingHorizontal: 20, paddingVertical: 6 },
  body: { paddingHorizontal: 20, paddingTop: 6, paddingBottom: 16 },
  footer: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
});
