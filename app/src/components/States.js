import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { errorText } from "../api/errors";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { ScreenPlace } from "./ScreenPlace";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

export function EmptyState({ icon = "file-tray", tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={60} />
      <Text variant="strong" center>
        {title}
      </Text>
      {message ? (
        <Text variant="caption" color="muted" center>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <Spinner size="large" label={t("loading")} />
    </View>
  );
}

function FailedState({ error, onRetry, busy }) {
  const { t } = useTranslation();
  const { navigation } = useContext(ScreenPlace);
  const offline = error?.kind === "offline";
  const retry = { label: t("tryAgain"), icon: "refresh", onPress: onRetry, busy };
  const leave = navigation && { label: t("goHome"), onPress: () => navigation.navigate("Home") };
  return (
    <EmptyState
      icon={offline ? "cloud-offline" : "alert-circle"}
      tone={offline ? "grey" : "red"}
      title={t("loadFailed")}
      message={offline ? t("connectToLoad") : errorText(error)}
      action={onRetry ? retry : leave}
    />
  );
}

/** Calls `children(data)` once there is data, even old data, unless the server has withdrawn it. */
export function QueryState({ query, children }) {
  const withdrawn = query.error?.kind === "refused";
  if (query.data !== undefined && !withdrawn) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <FailedState
      error={query.error}
      onRetry={withdrawn ? undefined : query.refetch}
      busy={query.isFetching}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: 10, paddingHorizontal: 24, paddingVertical: 40 },
  action: { marginTop: 6 },
});
