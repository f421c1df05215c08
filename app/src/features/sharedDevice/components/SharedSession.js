import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles } from "../../../assets/theme";
import { Button, columnStyle, Inline, Stack, Text } from "../../../components";
import { useAnnounced } from "../../../hooks/useAnnounced";
import { useSignOut } from "../../account";
import { useIsShared, useSendingPass } from "../hooks/useSharedDevice";
import { useTurn } from "../hooks/useTurn";
import { LAST_CALL_MS } from "../lib/turn";

/** On a shared device, ends the session after a report or when it is left alone. */
export function SharedSession({ children }) {
  const styles = useStyles();
  const { data: shared = false, isPending } = useIsShared();
  const { left, onActivity, stay } = useTurn(shared);
  const { mutate: signOut } = useSignOut();
  const over = left <= 0;
  useSendingPass(shared);
  useEffect(() => void (over && signOut()), [over, signOut]);

  // Nothing shows until it is known that the last person's turn has not run out.
  const [known, setKnown] = useState(false);
  if (!known && !isPending && left !== undefined) setKnown(true);
  if (!known) return null;
  // These events bubble up from sheets and dialogs too. A phone's keyboard sends only `onChange`.
  const watching = shared && {
    onStartShouldSetResponderCapture: () => Boolean(onActivity()),
    onKeyDownCapture: onActivity,
    onWheel: onActivity,
    onChange: onActivity,
  };
  return (
    <View style={[styles.fill, over && styles.hidden]}>
      <View style={styles.fill} {...watching}>
        {children}
      </View>
      {left <= LAST_CALL_MS && <LastCall left={left} onStay={stay} onLeave={signOut} />}
    </View>
  );
}

function LastCall({ left, onStay, onLeave }) {
  const { t } = useTranslation("guests");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useAnnounced(t("shared.ending"));
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <Stack gap={8} style={columnStyle}>
        <Inline>
          <Text role="alert" variant="strong" color="onTint" style={styles.fill}>
            {t("shared.ending")}
          </Text>
          <Text variant="strong" color="onTint">
            {t("shared.seconds", { seconds: Math.ceil(left / 1000) })}
          </Text>
        </Inline>
        <Inline wrap align="stretch">
          <Button grow variant="secondary" label={t("shared.stay")} onPress={onStay} />
          <Button grow label={t("account:signOut.label")} onPress={onLeave} />
        </Inline>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  hidden: { display: "none" },
  bar: { backgroundColor: colors.tint },
}));
