import { useState } from "react";

const HEADER = Symbol("header");
const UNMEASURED_HEIGHT = 150;

function createRuler() {
  const heights = new Map();
  let placed = null;

  function place(rows, keyOf) {
    const offsets = [heights.get(HEADER) ?? 0];
    for (const row of rows) {
      offsets.push(offsets.at(-1) + (heights.get(keyOf(row)) ?? UNMEASURED_HEIGHT));
    }
    return { rows, offsets };
  }

  return {
    measure(key, { nativeEvent: { layout } }) {
      // A screen behind another has no size.
      if (layout.width === 0 || heights.get(key) === layout.height) return;
      heights.set(key, layout.height);
      placed = null;
    },
    layoutOf(rows, index, keyOf) {
      if (placed?.rows !== rows) placed = place(rows, keyOf);
      const [offset, end] = placed.offsets.slice(index, index + 2);
      return { index, offset, length: end - offset };
    },
  };
}

/** A scroll that ends behind another screen reports the top, which would leave the view blank. */
const reportPosition = ({ nativeEvent }) => nativeEvent.target.dispatchEvent(new Event("scroll"));

/**
 * Tells FlatList where each row is, from the heights of those drawn so far. By itself it mixes
 * measured and guessed places, and when the view falls between them it draws every row above.
 */
export function useRowLayout(keyOf) {
  const [{ measure, layoutOf }] = useState(createRuler);
  return {
    getItemLayout: (rows, index) => layoutOf(rows, index, keyOf),
    onListLayout: reportPosition,
    onRowLayout: measure,
    onHeaderLayout: (event) => measure(HEADER, event),
  };
}
