/** Options for `t` that choose a text's `_noFix` form, where it has one, for a report that needed no fix. */
export const wordingOf = ({ noFix }) => ({ context: noFix ? "noFix" : undefined });

/** The link to the report in which the author has already taken the problem up again, if any. */
export const successorOf = ({ links, managementOnly }) =>
  links.findLast(
    (link) =>
      link.relation === "follow_up" &&
      link.status !== "rejected" &&
      link.managementOnly === managementOnly,
  );
