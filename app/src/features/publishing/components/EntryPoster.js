import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, useTheme } from "../../../assets/theme";
import { Stack, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { EntryCard } from "./EntryCard";

/** An entry under the board's heading. All that `ref` holds goes into the shared picture. */
export function EntryPoster({ entry, ref }) {
  const { t } = useTranslation("board");
  const { colors } = useTheme();
  const { org } = useMe();
  if (entry.state === "ended") return <EntryCard entry={entry} />;
  return (
    <View style={{ borderRadius: radius.banner, overflow: "hidden" }}>
      <View ref={ref} collapsable={false}>
        <LinearGradient colors={colors.gradient} end={{ x: 1, y: 1 }} style={{ padding: 10 }}>
          <Stack gap={2} style={{ padding: 10 }}>
            <Text variant="label" color="onGradient">
              {org.name}
            </Text>
            <Text role="heading" aria-level={2} variant="title" color="onGradient">
              {t(`heading.${entry.state}`)}
            </Text>
          </Stack>
          <EntryCard entry={entry} />
        </LinearGradient>
      </View>
    </View>
  );
}
