import { createContext } from "react";
import { View } from "react-native";
import { makeStyles } from "../assets/theme";
import { useTextScale, useWide } from "../hooks/useWide";

/** Inside the second pane, the function that closes it. A header there offers it in place of Back. */
export const ClosePane = createContext(null);

/** A list, and beside it the open `record` if there is one. A narrow window shows only the record. */
export function Panes({ record, onClose, children }) {
  const styles = useStyles();
  const wide = useWide();
  const beside = [styles.beside, { minWidth: 400 * useTextScale() }];
  return (
    <View style={styles.panes}>
      <View style={record && !wide ? styles.hidden : styles.whole}>{children}</View>
      {record ? (
        <View style={wide ? beside : styles.whole}>
          <ClosePane value={onClose}>{record}</ClosePane>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  whole: { flex: 1 },
  hidden: { display: "none" },
  beside: { width: "38%", borderLeftWidth: 1, borderLeftColor: colors.border },
}));
