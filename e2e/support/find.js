export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const field = (scope, label) => scope.getByLabel(label, { exact: true });

/** A handle on the element that scrolls this one up and down. */
export const scrollerOf = (locator) =>
  locator.evaluateHandle((element) => {
    while (getComputedStyle(element).overflowY !== "auto") element = element.parentElement;
    return element;
  });
