/** For the screens outside the navigator, which sets the title of all the others. */
export function setPageTitle(title) {
  document.title = title;
}
