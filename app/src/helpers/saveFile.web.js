const RELEASE_AFTER_MS = 60_000;

export async function saveFile({ name, mimeType, data }) {
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_AFTER_MS);
}
