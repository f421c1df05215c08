import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Button, Icon, Text, toast } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { usePhotoUri } from "../../photos";
import { useMeToo } from "../hooks/useBoard";

export const placeAndDay = ({ areaName, at }) =>
  [areaName, formatDay(at)].filter(Boolean).join(" · ");

/** An entry's text. One that was written before the problem was fixed, or came back, says so. */
export const textOf = (t, { state, wordedAs, text }) =>
  text && wordedAs !== state ? t(`board:writtenAs.${wordedAs}`, { text }) : text;

export function EntryText({ entry, ...rest }) {
  const { t } = useTranslation("board");
  return entry.text ? <Text {...rest}>{textOf(t, entry)}</Text> : null;
}

/** A stored photo that fills the box which `style` gives it. */
export function Picture({ id, size = "thumbnail", style }) {
  const styles = useStyles();
  const { data: uri } = usePhotoUri({ id }, size);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
      ) : (
        <Icon name="image-outline" color="muted" />
      )}
    </View>
  );
}

export function MeTooButton({ entry, ...rest }) {
  const { t } = useTranslation("board");
  const saving = useMeToo(entry.id);
  const onSuccess = ({ meToo }) => meToo && toast.success(t("meToo.added"));
  return (
    <Button
      variant={entry.meToo ? "plain" : "secondary"}
      icon={entry.meToo ? "close" : "hand-right-outline"}
      label={t(entry.meToo ? "meToo.undo" : "meToo.add")}
      busy={saving.isPending}
      onPress={() => saving.mutate(!entry.meToo, { onSuccess })}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  image: { width: "100%", height: "100%" },
}));
