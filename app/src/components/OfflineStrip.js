import { useTranslation } from "react-i18next";
import { useTheme } from "../assets/theme";
import { useBehind } from "../hooks/useBehind";
import { useOnline } from "../hooks/useOnline";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";

export function OfflineStrip({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useOnline();
  const behind = useBehind();
  if (online && !behind) return null;
  const strip = {
    justifyContent: "center",
    paddingHorizontal: 16,
    paddingVertical: 6,
    backgroundColor: colors.strip,
  };
  return (
    <Inline gap={6} aria-live="polite" style={strip}>
      <Icon name="cloud-offline-outline" size={16} color="onStrip" />
      <Text variant="caption" color="onStrip" style={{ flexShrink: 1 }}>
        {online ? t("behindStrip") : (message ?? t("offlineStrip"))}
      </Text>
    </Inline>
  );
}
