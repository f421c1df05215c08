import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Icon, Inline, Spinner, Touchable } from "../../../components";
import { usePhotoUri } from "../hooks/usePhotoUri";
import { PhotoViewer } from "./PhotoViewer";

export const TILE = 84;

/** Thumbnails that open full screen. `children` follow them in the row. */
export function PhotoStrip({ photos, onRemove, children }) {
  const { t } = useTranslation("photos");
  const [opened, setOpened] = useState(null);
  if (photos.length === 0 && !children) return null;
  const remove = (photo) => {
    setOpened(null);
    onRemove(photo);
  };
  return (
    <Inline wrap align="stretch">
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id ?? photo.clientId}
          photo={photo}
          label={t("position", { number: index + 1, total: photos.length })}
          onPress={() => setOpened(index)}
        />
      ))}
      {children}
      {photos[opened] && (
        <PhotoViewer
          photos={photos}
          index={opened}
          onMove={setOpened}
          onRemove={onRemove && remove}
          onClose={() => setOpened(null)}
        />
      )}
    </Inline>
  );
}

function Thumbnail({ photo, label, onPress }) {
  const styles = useStyles();
  const { data: uri, isError } = usePhotoUri(photo, "thumbnail");
  const placeholder = isError ? <Icon name="image-outline" size={26} color="muted" /> : <Spinner />;
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      {uri ? <Image source={{ uri }} resizeMethod="resize" style={styles.image} /> : placeholder}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: TILE,
    height: TILE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  image: { width: TILE, height: TILE },
}));
