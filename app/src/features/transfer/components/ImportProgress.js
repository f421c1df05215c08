import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Card, Text } from "../../../components";
import { formatNumber } from "../../../helpers/numbers";

/** `progress` is unknown until the server has read the whole file once. */
export function ImportProgress({ progress }) {
  const { t } = useTranslation("transfer");
  const styles = useStyles();
  const percent = progress?.rows ? Math.floor((100 * progress.done) / progress.rows) : 0;
  const label = progress
    ? t("progress", { done: formatNumber(progress.done), rows: formatNumber(progress.rows) })
    : t("reading");
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={t("importing")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="muted">
        {t("progressHint")}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.track },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
