import { memo, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform, StyleSheet, View } from "react-native";
import { errorText } from "../api/errors";
import { useOnline } from "../hooks/useOnline";
import { usePagedRows } from "../hooks/usePagedRows";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { useRowLayout } from "../hooks/useRowLayout";
import { useSecondDraw } from "../hooks/useSecondDraw";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Stack } from "./Layout";
import { columnStyle } from "./Screen";
import { EmptyState, QueryState } from "./States";
import { Text } from "./Text";

const SCREENFUL = 5;
const DENSE_ROWS = 24;

const idOf = (item) => item.id;

// FlatList's own cell is a view that is drawn again with the list, and ListRow has a view already.
const Cell = ({ children }) => children;

// In a browser drawing shares a thread with scrolling, and a slow phone draws about a row a frame.
const PACE = Platform.select({
  web: {
    windowSize: 7,
    maxToRenderPerBatch: 1,
    updateCellsBatchingPeriod: 16,
    CellRendererComponent: Cell,
  },
  default: { windowSize: 11 },
});

/**
 * FlatList draws all its rows again whenever scrolling adds one. Given `heightOf`, a row first only
 * keeps its place, and is built in the background.
 */
const ListRow = memo(function ListRow({ id, item, render, heightOf, refFor, style }) {
  const ref = useMemo(() => refFor?.(id), [refFor, id]);
  const built = useSecondDraw(!heightOf) || !heightOf;
  return (
    <View style={built ? style : { height: heightOf?.(id) }} ref={ref}>
      {built && render(item)}
    </View>
  );
});

/**
 * FlatList says that its end is near again and again, also after the next page has arrived and
 * until that is drawn. So the rows on screen get one more page, however often it asks.
 */
function useNextPage(query) {
  const askedAfter = useRef(null);
  const loadMore = () => query.fetchNextPage({ cancelRefetch: false });
  async function onEndReached() {
    if (!query.hasNextPage || query.isError || askedAfter.current === query.data) return;
    askedAfter.current = query.data;
    const { data } = await loadMore();
    if (data === query.data) askedAfter.current = null;
  }
  return { loadMore, onEndReached };
}

/**
 * The list of a `pagedBy` query, inside `<Screen scroll={false}>`.
 * `items` replaces the query's rows, and `empty` takes an EmptyState's props. With a `rowHeight`,
 * the rows touch and span the whole width, as a table's do. While `renderItem` stays the same
 * function, only rows that changed are redrawn.
 */
export function PagedList({ query, items, renderItem, keyOf = idOf, header, empty, rowHeight }) {
  const refreshControl = usePullToRefresh(query.refetch);
  const { rows, atTop, onViewableItemsChanged } = usePagedRows(query, items, keyOf);
  const { getItemLayout, heightOf, onListLayout, rowRef, headerRef } = useRowLayout(keyOf);
  const { loadMore, onEndReached } = useNextPage(query);
  const dense = rowHeight && {
    initialNumToRender: DENSE_ROWS,
    maxToRenderPerBatch: DENSE_ROWS,
    getItemLayout: (all, index) => ({ index, offset: index * rowHeight, length: rowHeight }),
    contentContainerStyle: null,
  };
  // Scrolling keeps interrupting work in the background, which would leave the rows blank.
  const canWait = (index) => !dense && atTop && index >= SCREENFUL;
  const row = dense ? {} : { style: styles.row, refFor: rowRef };
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      getItemLayout={getItemLayout}
      onLayout={onListLayout}
      renderItem={({ item, index }) => (
        <ListRow
          id={keyOf(item)}
          item={item}
          render={renderItem}
          heightOf={canWait(index) ? heightOf : undefined}
          {...row}
        />
      )}
      ListHeaderComponent={
        header ? (
          <Stack style={styles.header} ref={headerRef}>
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={<QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>}
      ListFooterComponent={
        rows.length > 0 ? <ListEnd query={query} count={rows.length} onMore={loadMore} /> : null
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      onViewableItemsChanged={onViewableItemsChanged}
      {...PACE}
      onEndReachedThreshold={0.6}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, styles.rows]}
      {...dense}
    />
  );
}

function ListEnd({ query, count, onMore }) {
  const { t } = useTranslation();
  const online = useOnline();
  // Offline, the screen's strip already says that a whole list may be out of date.
  if (query.isError && (query.hasNextPage || online)) {
    return (
      <Banner
        tone="grey"
        title={t("listStale")}
        message={errorText(query.error)}
        action={{ label: t("tryAgain"), onPress: query.refetch, busy: query.isFetching }}
      />
    );
  }
  if (query.hasNextPage) {
    return (
      <Button
        variant="plain"
        label={t("showMore")}
        busy={query.isFetchingNextPage}
        onPress={onMore}
      />
    );
  }
  return (
    <Text variant="caption" color="muted" center style={styles.end}>
      {t("allShown", { count })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A browser lays a flex column out anew for each added row, which takes four times as long.
  rows: Platform.select({ web: { display: "block", marginHorizontal: "auto" }, default: {} }),
  header: { paddingBottom: 12 },
  row: { paddingBottom: 10 },
  // Without this, a browser that shows only the end of the list keeps scrolling to that end, and so
  // loads page after page.
  footer: Platform.select({ web: { overflowAnchor: "none" }, default: {} }),
  end: { paddingVertical: 6 },
});
