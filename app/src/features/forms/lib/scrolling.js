const MARGIN = 16;
// Enough to show that more follows, such as the question about the place under the danger notice.
const PEEK = 130;

const measure = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) => resolve({ top, height })),
  );

/** Scrolls just far enough to show all of `view`, or its top if it is taller than the frame. */
export async function bringIntoView(scrollView, view) {
  const parts = [scrollView.getNativeScrollRef(), scrollView.getInnerViewRef(), view];
  // A view that has left the screen has nothing to measure.
  if (!parts.every(Boolean)) return;
  const [frame, content, box] = await Promise.all(parts.map(measure));
  const scrolled = frame.top - content.top;
  const topFits = box.top - content.top - MARGIN;
  const bottomFits = box.top - content.top + box.height + PEEK - frame.height;
  const y = Math.min(topFits, Math.max(scrolled, bottomFits));
  if (y !== scrolled) scrollView.scrollTo({ y, animated: false });
}
