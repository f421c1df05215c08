import { ScrollView, View } from "react-native";
import { makeStyles, radius } from "../assets/theme";
import { useWide } from "../hooks/useWide";
import { DismissArea } from "./Backdrop";

// A browser needs no drag gesture, which keeps the animation libraries out of its download.
export function SheetPanel({ header, footer, tall, onClose, children }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View style={[styles.frame, wide && styles.centred]}>
      <View style={[styles.panel, wide && styles.floating, tall && styles.tall]}>
        {header}
        <ScrollView tabIndex={0}>{children}</ScrollView>
        {footer}
      </View>
      <DismissArea onPress={onClose} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centred: { justifyContent: "center" },
  panel: {
    width: "100%",
    maxWidth: 560,
    maxHeight: "90%",
    paddingTop: 8,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: radius.banner },
  tall: { height: "85%" },
}));
