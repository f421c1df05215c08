import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, useTheme } from "../assets/theme";
import { DismissArea } from "./Backdrop";

export function SheetPanel({ header, footer, tall, held, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // A Modal is a window of its own, outside any gesture root of the app.
    <GestureHandlerRootView style={{ flex: 1 }}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose={!held}
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        topInset={insets.top + 16}
        onClose={onClose}
        backgroundStyle={{
          backgroundColor: colors.card,
          borderTopLeftRadius: radius.banner,
          borderTopRightRadius: radius.banner,
        }}
        handleIndicatorStyle={{ backgroundColor: colors.outline }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View style={{ backgroundColor: colors.card }}>{header}</View>
          {children}
          <View style={{ paddingBottom: insets.bottom }}>{footer}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      <DismissArea onPress={onClose} />
    </GestureHandlerRootView>
  );
}

const TALL = ["90%"];
