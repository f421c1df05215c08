import { useState } from "react";

const HEADER = Symbol("header");
const UNMEASURED_HEIGHT = 150;

function createRuler() {
  const heights = new Map();
  const heightOf = (key) => heights.get(key) ?? (key === HEADER ? 0 : UNMEASURED_HEIGHT);
  let placed = null;

  const keys = new WeakMap();
  const observer = new ResizeObserver((entries) => {
    for (const { target } of entries) {
      const key = keys.get(target);
      // A screen behind another has no size.
      if (target.offsetWidth === 0 || heightOf(key) === target.offsetHeight) continue;
      heights.set(key, target.offsetHeight);
      placed = null;
    }
  });

  function place(rows, keyOf) {
    const offsets = [heightOf(HEADER)];
    for (const row of rows) offsets.push(offsets.at(-1) + heightOf(keyOf(row)));
    return { rows, offsets };
  }

  return {
    heightOf,
    /** A ref for the row's element. react-native-web's `onLayout` measures all its ancestors too. */
    refFor(key) {
      let watched;
      return (element) => {
        if (watched) observer.unobserve(watched);
        watched = element;
        if (!element) return;
        keys.set(element, key);
        observer.observe(element);
      };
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
  const [{ heightOf, refFor, layoutOf }] = useState(createRuler);
  const [headerRef] = useState(() => refFor(HEADER));
  return {
    getItemLayout: (rows, index) => layoutOf(rows, index, keyOf),
    heightOf,
    onListLayout: reportPosition,
    rowRef: refFor,
    headerRef,
  };
}
