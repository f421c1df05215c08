import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { makeStyles, TOUCH_TARGET } from "../assets/theme";
import { useTextScale } from "../hooks/useWide";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Inline, Stack } from "./Layout";
import { PagedList } from "./PagedList";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// A wide browser window has a mouse, and a tablet has fingers.
const ROW_HEIGHT = Platform.select({ web: 32, default: TOUCH_TARGET });

/**
 * Shows a `pagedBy` query as dense rows, for a wide window.
 * Each of `columns` is `{ title, cell(row) }` with either a fixed `width` or a share to `grow` by.
 * A column is left out when the table is narrower than the column's `from`.
 * The `tools` sit above the rows. While rows are ticked in `choice`, the buttons in `together` take
 * their place.
 */
export function Table({ query, columns, nameOf, openId, onOpen, choice, empty, ...above }) {
  const { t } = useTranslation("duty");
  const styles = useStyles();
  const scale = useTextScale();
  const [room, setRoom] = useState(Infinity);
  const shown = columns.filter(({ from = 0 }) => from * scale <= room);
  const line = [styles.line, { height: ROW_HEIGHT * scale }];
  const cells = (contentOf) =>
    shown.map((column) => (
      <View
        key={column.title}
        style={[styles.cell, column.grow ? { flex: column.grow } : { width: column.width * scale }]}
      >
        {contentOf(column)}
      </View>
    ));
  const tick = (label, checked, onPress) =>
    above.together ? <Tick {...{ label, checked, onPress }} /> : <View style={styles.margin} />;
  const renderRow = (row) => (
    <View style={[line, row.id === openId && styles.open]}>
      {tick(t("table.choose", { name: nameOf(row) }), choice.has(row), () => choice.toggle(row))}
      <Touchable
        aria-current={row.id === openId || undefined}
        onPress={() => onOpen(row)}
        style={styles.cells}
      >
        {cells(({ cell }) => cell(row))}
      </Touchable>
    </View>
  );
  // A hidden screen measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width);
  return (
    <View style={styles.table} onLayout={measure}>
      <Tools choice={choice} {...above} />
      {choice.rows.length > 0 && (
        <View style={[line, styles.head]}>
          {tick(t("table.chooseAll"), choice.hasAll, choice.toggleAll)}
          <View style={styles.cells}>
            {cells(({ title }) => (
              <CellText variant="tag" color="muted">
                {title}
              </CellText>
            ))}
          </View>
        </View>
      )}
      <PagedList {...{ query, empty }} rowHeight={ROW_HEIGHT * scale} renderItem={renderRow} />
    </View>
  );
}

export const CellText = (props) => <Text variant="caption" numberOfLines={1} {...props} />;

function Tools({ choice, tools, together, notes }) {
  const { t } = useTranslation("duty");
  const styles = useStyles();
  const count = choice.chosen.length;
  return (
    <Stack gap={10} style={styles.tools}>
      <Inline wrap style={styles.toolLine}>
        {count === 0 ? (
          tools.filter(Boolean).map((tool, index) => (
            <View key={index} style={styles.tool}>
              {tool}
            </View>
          ))
        ) : (
          <>
            <Text variant="strong" aria-live="polite" style={styles.count}>
              {t("table.chosen", { count })}
            </Text>
            {together}
            <Button variant="plain" label={t("table.clear")} onPress={() => choice.keep([])} />
          </>
        )}
      </Inline>
      {notes}
    </Stack>
  );
}

function Tick({ label, checked, onPress }) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} {...{ label, onPress }} style={styles.tick}>
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        size={20}
        color={checked ? "primary" : "outline"}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  table: { flex: 1 },
  tools: { paddingHorizontal: 12, paddingVertical: 8 },
  toolLine: { minHeight: 52 },
  tool: { flexGrow: 1, flexShrink: 1, minWidth: 200 },
  count: { flexGrow: 1 },
  line: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  head: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.page },
  open: { backgroundColor: tones.brand.fill },
  tick: { width: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  margin: { width: 12 },
  cells: { flex: 1, flexDirection: "row", gap: 10, paddingRight: 12 },
  cell: { flexDirection: "row", alignItems: "center", gap: 6, overflow: "hidden" },
}));
