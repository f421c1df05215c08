export const SIDES = { before: "beforePhotoId", after: "afterPhotoId" };

/** An entry's photos as `{ side, id }`. While the problem is open, the first shows how it is "now". */
export function picturesOf(entry) {
  const alone = entry.state === "planned" && !entry.afterPhotoId;
  return Object.entries(SIDES)
    .map(([side, field]) => ({ side: alone ? "now" : side, id: entry[field] }))
    .filter(({ id }) => id);
}
