/* Where a new report goes. The server files it by these rules, and the form shows them beforehand. */

/**
 * The area that a person's reports get by default. They have one only if they belong to exactly one
 * area and it is in use.
 */
export function homeAreaOf(user, isInUse) {
  const inUse = user.areaIds.filter(isInUse);
  return inUse.length === 1 ? inUse[0] : null;
}

/** An area that the author did not choose would narrow down who a hidden author is. */
export const areaOfReport = ({ chosenAreaId, confidential }, author, isInUse) =>
  chosenAreaId ?? (confidential ? null : homeAreaOf(author, isInUse));
