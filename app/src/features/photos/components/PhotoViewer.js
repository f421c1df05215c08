import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { errorText } from "../../../api/errors";
import { makeStyles, TOUCH_TARGET } from "../../../assets/theme";
import { Button, IconButton, Inline, Spinner, Text } from "../../../components";
import { Overlay } from "../../../components/Overlay";
import { usePhotoUri } from "../hooks/usePhotoUri";
import { Zoomable } from "./Zoomable";

export function PhotoViewer({ photos, index, onMove, onRemove, onClose }) {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const title = t("position", { number: index + 1, total: photos.length });
  const step = (icon, label, by) => (
    <IconButton
      {...{ icon, label }}
      color="onViewer"
      onPress={() => onMove((index + by + photos.length) % photos.length)}
    />
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, edges]}>
        <Inline style={styles.bar}>
          <IconButton icon="close" color="onViewer" label={t("common:close")} onPress={onClose} />
          <Text
            role="heading"
            aria-live="polite"
            variant="strong"
            color="onViewer"
            center
            style={styles.fill}
          >
            {title}
          </Text>
          <View style={styles.side}>
            {onRemove && (
              <IconButton
                icon="trash-outline"
                color="onViewer"
                label={t("remove")}
                onPress={() => onRemove(photos[index])}
              />
            )}
          </View>
        </Inline>
        <Picture key={index} photo={photos[index]} label={title} />
        {photos.length > 1 && (
          <Inline gap={48} style={styles.bar}>
            {step("chevron-back", t("previous"), -1)}
            {step("chevron-forward", t("next"), 1)}
          </Inline>
        )}
      </View>
    </Overlay>
  );
}

function Picture({ photo, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, error, refetch } = usePhotoUri(photo, "full");
  if (uri) {
    return (
      <Zoomable>
        <Image
          source={{ uri }}
          accessible
          aria-label={label}
          resizeMode="contain"
          style={styles.fill}
        />
      </Zoomable>
    );
  }
  return (
    <View style={styles.notice}>
      {error ? (
        <>
          <Text color="onViewer" center>
            {errorText(error)}
          </Text>
          <Button variant="secondary" label={t("tryAgain")} onPress={refetch} />
        </>
      ) : (
        <Spinner size="large" color="onViewer" label={t("loading")} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: { justifyContent: "center", padding: 8 },
  side: { width: TOUCH_TARGET },
  fill: { flex: 1 },
  notice: { flex: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 24 },
}));
