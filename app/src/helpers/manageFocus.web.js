const MOST_REMEMBERED = 100;
const ARROW_STEPS = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

// The navigators leave the screens underneath in the page, marked like this.
const isShown = (element) => element.isConnected && !element.closest('[aria-hidden="true"]');
const isTextField = (element) => element.matches("input, textarea");

// A text field would open a phone's keyboard, and the side bar is no part of the screen returned to.
const isPlaceToReturn = (element) =>
  isShown(element) && !isTextField(element) && !element.closest('nav, [role="navigation"]');

let visited = [];
let lastTitle;
const titlesSeen = new WeakSet();

function remember({ target }) {
  const others = visited.filter((element) => element !== target && element.isConnected);
  visited = [...others.slice(-MOST_REMEMBERED), target];
}

function moveTo(element) {
  if (!element) return;
  if (!element.hasAttribute("tabindex")) element.tabIndex = -1;
  element.focus({ preventScroll: true });
  // Only for someone at a keyboard: under a finger the screen should stay where it is.
  if (element.matches(":focus-visible")) element.scrollIntoView({ block: "nearest" });
}

function followChange() {
  const current = visited.at(-1);
  const lost = current && !isShown(current);
  const inDialog = document.querySelector("[aria-modal]");
  const title = inDialog ? lastTitle : [...document.querySelectorAll("h1")].findLast(isShown);
  const changed = title && title !== lastTitle;
  const isNew = changed && !titlesSeen.has(title);
  lastTitle = title;
  if (changed) titlesSeen.add(title);

  if (lost && !isNew) {
    moveTo(visited.findLast(isPlaceToReturn) ?? title);
  } else if (changed && (lost || !isTextField(document.activeElement))) {
    moveTo(title);
  }
}

/**
 * The arrow keys move the focus without choosing, since choosing would close a sheet or load a list
 * at each step.
 */
function stepThroughChoices(event) {
  const step = ARROW_STEPS[event.key];
  const group = event.target.closest('[role="radiogroup"], [role="tablist"]');
  if (!step || !group || event.altKey || event.metaKey) return;
  const choices = [...group.querySelectorAll('[role="radio"], [role="tab"]')];
  event.preventDefault();
  choices.at((choices.indexOf(event.target) + step) % choices.length).focus();
}

/** A browser brings only the caret of a long answer's box into view, and leaves the rest hidden. */
function showWholeBox({ key, target }) {
  if (key === "Tab" && target.matches("textarea")) target.scrollIntoView({ block: "nearest" });
}

/**
 * Keeps a keyboard's or screen reader's place. A screen or pane that opens gets the focus on its
 * title. When what has the focus goes away, the focus returns to the last control still shown.
 */
export function manageFocus() {
  document.addEventListener("focusin", remember);
  document.addEventListener("keydown", stepThroughChoices);
  document.addEventListener("keyup", showWholeBox);
  new MutationObserver(followChange).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["aria-hidden"],
  });
}
