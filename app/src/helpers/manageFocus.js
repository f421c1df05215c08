/** A phone moves a screen reader's focus by itself. */
export function manageFocus() {}
