import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles } from "../../../assets/theme";
import { columnStyle, Stack } from "../../../components";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { HomeHeader } from "./HomeHeader";

/** Home's header scrolls away with its content, since at large text sizes it fills the screen. */
export function HomeFrame({ action, onRefresh, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  return (
    <View style={{ flex: 1, paddingLeft: left, paddingRight: right }}>
      <ScrollView
        refreshControl={usePullToRefresh(onRefresh)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y !== 0)}
      >
        <HomeHeader action={action} />
        <Stack style={columnStyle}>{children}</Stack>
      </ScrollView>
      {scrolled && <View style={[styles.behindStatusBar, { height: top }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  behindStatusBar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.accent,
  },
}));
