import { expect } from "./test.js";

export const SMALL_PHONE = { width: 360, height: 740 };

/** As the browser's own font size setting does. Call it before the app opens. */
export async function doubleTextSize(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}

/** Fails on a word that is split, cut off, outside its control or on top of another. */
export async function expectLegible(page, where) {
  await page.evaluate(() => document.fonts.ready);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(illegibleWords), { message: where, timeout: 5000 })
    .toEqual([]);
}

function illegibleWords() {
  const SLACK = 1.5;
  const top = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  const ancestorsOf = (element) =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);

  const words = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    // A toast floats over the screen on purpose.
    if (node.parentElement.closest('[aria-hidden="true"], [data-testid^="toast"], textarea'))
      continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ y }) => y)).size;
      const above = ancestorsOf(node.parentElement);
      const scroller = above.find((element) => scrolls(element, "overflowY"));
      if (lines) words.push({ word, lines, above, scroller, box: range.getBoundingClientRect() });
    }
  }

  function escapes({ box, above }, axis, start, end) {
    const scroller = above.findIndex((element) => scrolls(element, axis));
    const middle = (box.top + box.bottom) / 2;
    const [from, to] = axis === "overflowX" ? [box.left, box.right] : [middle, middle];
    return (scroller < 0 ? above : above.slice(0, scroller))
      .filter(
        (element, depth) =>
          depth === 1 ||
          element.matches("button, [role]") ||
          getComputedStyle(element)[axis] !== "visible",
      )
      .map((element) => element.getBoundingClientRect())
      .some((frame) => from < frame[start] - SLACK || to > frame[end] + SLACK);
  }

  const shared = (a, b, start, end) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]);
  const covers = (a, b) =>
    a !== b &&
    a.scroller === b.scroller &&
    a.lines + b.lines === 2 &&
    shared(a.box, b.box, "left", "right") > SLACK &&
    shared(a.box, b.box, "top", "bottom") > a.box.height / 3;

  const flaws = words.flatMap((one) => {
    // An address may be longer than any line.
    if (one.lines > 1) return /@|:\/\//.test(one.word) ? [] : `split: ${one.word}`;
    if (escapes(one, "overflowX", "left", "right") || escapes(one, "overflowY", "top", "bottom")) {
      return `cut off: ${one.word}`;
    }
    const other = words.find((each) => covers(one, each));
    return other ? `overlap: ${one.word} and ${other.word}` : [];
  });

  const pen = document.createElement("canvas").getContext("2d");
  for (const input of top.querySelectorAll("input:placeholder-shown, textarea")) {
    pen.font = getComputedStyle(input).font;
    const tooWide =
      input.matches("input") && pen.measureText(input.placeholder).width > input.clientWidth;
    const tooTall = input.scrollHeight > input.clientHeight + SLACK;
    if (input.clientWidth && (tooWide || tooTall)) flaws.push(`cut off in: ${input.ariaLabel}`);
  }
  return flaws;
}
