import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius } from "../assets/theme";
import { DismissArea } from "./Backdrop";

export function SheetPanel({ header, footer, tall, preventSwipe, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // A Modal is a window of its own, outside any gesture root of the app.
    <GestureHandlerRootView style={{ flex: 1 }}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!preventSwipe}
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        topInset={insets.top + 16}
        onClose={onClose}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
          contentContainerStyle={{ paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <View style={styles.header}>{header}</View>
          {children}
          <View style={{ paddingBottom: insets.bottom }}>{footer}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      <DismissArea onPress={onClose} />
    </GestureHandlerRootView>
  );
}

const TALL = ["90%"];

// The library's own two are sliders to a screen reader, named in English, that do nothing.
function Background({ style, pointerEvents }) {
  return <View pointerEvents={pointerEvents} style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
  },
  handle: {
    alignSelf: "center",
    width: 32,
    height: 4,
    margin: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: { backgroundColor: colors.card },
}));
