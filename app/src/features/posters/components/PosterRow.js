import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { errorText } from "../../../api/errors";
import { Dialog, IconButton, Inline, Row, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useWithdrawPosters } from "../hooks/usePosterKeys";
import { ERROR_CORRECTION, posterLink } from "../lib/printPosters";

export function PosterRow({ target, area, onPrint }) {
  const { t } = useTranslation("forms");
  const { guestReports } = useMe().org;
  const [withdrawing, setWithdrawing] = useState(false);
  const { name } = area;
  const hasKey = area.id in target.keys;
  return (
    <>
      <Row
        label={name}
        hint={guestReports && t(hasKey ? "posterKeys:hasKey" : "posterKeys:noKey")}
        left={
          <View role="img" aria-label={t("posters.code", { name })} style={styles.code}>
            <QRCode
              value={posterLink(target, area)}
              ecl={ERROR_CORRECTION}
              size={88}
              quietZone={8}
            />
          </View>
        }
        right={
          <Inline gap={0}>
            {hasKey && (
              <IconButton
                icon="ban-outline"
                color="danger"
                label={t("posterKeys:withdraw.label", { name })}
                onPress={() => setWithdrawing(true)}
              />
            )}
            <IconButton
              icon="print-outline"
              color="link"
              label={t("posters.printArea", { name })}
              onPress={onPrint}
            />
          </Inline>
        }
      />
      {withdrawing && <WithdrawDialog area={area} onClose={() => setWithdrawing(false)} />}
    </>
  );
}

function WithdrawDialog({ area, onClose }) {
  const { t } = useTranslation("posterKeys");
  const { mutate, isPending, error } = useWithdrawPosters();
  function onSuccess() {
    toast.success(t("withdraw.done"));
    onClose();
  }
  return (
    <Dialog
      icon="ban"
      tone="red"
      title={t("withdraw.label", { name: area.name })}
      message={t("withdraw.message")}
      error={error && errorText(error)}
      confirmLabel={t("withdraw.confirm")}
      busy={isPending}
      onConfirm={() => mutate(area, { onSuccess })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ code: { borderRadius: 6, overflow: "hidden" } });
