import { Camera, CameraView } from "expo-camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius } from "../../../assets/theme";
import { Button, FieldError, Sheet, Text } from "../../../components";
import { invitationIn } from "../../../helpers/server";

/** A button that reads a slip's QR code with the camera, and gives its link to `onScan`. */
export function SlipScanner({ onScan }) {
  const { t } = useTranslation("account");
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState(null);

  async function start() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setProblem(granted ? null : t("slip.noCamera"));
    setOpen(granted);
  }

  function close(because = null) {
    setProblem(because);
    setOpen(false);
  }

  function read({ data }) {
    if (!invitationIn(data).activationCode) return setProblem(t("slip.notASlip"));
    close();
    onScan(data);
  }

  return (
    <>
      <Button variant="secondary" icon="qr-code" label={t("slip.scan")} onPress={start} />
      {!open && <FieldError message={problem} />}
      <Sheet visible={open} title={t("slip.scan")} onClose={() => close()}>
        <Text color="muted">{t("slip.aim")}</Text>
        <CameraView
          style={styles.camera}
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={read}
          onMountError={() => close(t("slip.noCamera"))}
        />
        <FieldError message={problem} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  camera: { height: 320, borderRadius: radius.card, overflow: "hidden" },
});
