import { LIMITS } from "@osr/domain/model";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Button, Field, Icon, Spinner, Text, Touchable } from "../../../components";
import { usePickPhotos } from "../hooks/usePickPhotos";
import { PhotoStrip, TILE } from "./PhotoStrip";

/**
 * `value` lists photos on the device. `onBusy` says when picked ones are still being prepared.
 * `destination()` names the draft or action that gets them if Android closes the app meanwhile.
 */
export function PhotoPicker({ value, onChange, onBusy, destination, label, max = LIMITS.photos }) {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  const { pick, busy, problem } = usePickPhotos(destination);
  // A photo can be removed while others are being prepared.
  const latest = useRef(value);
  useEffect(() => void (latest.current = value), [value]);
  useEffect(() => void onBusy?.(busy), [busy, onBusy]);

  async function add(source) {
    const kept = await pick(source, max - value.length);
    if (kept.length > 0) onChange([...latest.current, ...kept].slice(0, max));
  }

  const sources = (
    <>
      <Source icon="camera-outline" label={t("source.camera")} onPress={() => add("camera")} />
      <Source icon="images-outline" label={t("source.library")} onPress={() => add("library")} />
    </>
  );
  const progress = (
    <View style={styles.tile}>
      <Spinner label={t("preparing")} />
    </View>
  );

  return (
    <Field
      label={label ?? t("label")}
      help={value.length > 0 ? t("help", { count: value.length, max }) : null}
      error={problem && t(`problem.${problem}`, { max })}
    >
      <PhotoStrip photos={value} onRemove={(photo) => onChange(value.filter((p) => p !== photo))}>
        {busy ? progress : value.length < max && sources}
      </PhotoStrip>
      {problem === "cameraDenied" && (
        <Button
          variant="secondary"
          label={t("openSettings")}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Field>
  );
}

function Source({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().tile}>
      <Icon name={icon} size={26} color="link" />
      <Text variant="tag" color="link" center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
