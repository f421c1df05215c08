import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import mark from "../../../assets/images/mark.png";
import { useTheme } from "../../../assets/theme";
import { Screen, Text } from "../../../components/basics";
import { setPageTitle } from "../../../helpers/setPageTitle";

/** The mark and a title over a narrow column, for what comes before the tabs. */
export function WelcomeFrame({ title, subtitle, children }) {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => setPageTitle(title), [title]);
  return (
    <View role="main" style={styles.frame}>
      <LinearGradient
        colors={[tones.brand.fill, colors.card]}
        locations={[0, 0.4]}
        style={StyleSheet.absoluteFill}
      />
      <Screen
        header={<View style={{ height: insets.top }} />}
        offlineMessage={null}
        maxWidth={440}
        style={styles.screen}
        contentStyle={styles.content}
      >
        <View style={styles.heading}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Text role="heading" variant="display" color="link" center>
            {title}
          </Text>
          <Text color="muted" center>
            {subtitle}
          </Text>
        </View>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  screen: { backgroundColor: "transparent" },
  content: { flexGrow: 1, justifyContent: "center", gap: 14, padding: 24 },
  heading: { alignItems: "center", gap: 6, marginBottom: 10 },
  mark: { width: 72, height: 72, marginBottom: 8 },
});
