/** Whether a zod issue is about a word that a newer server may have added to a fixed set. */
function isUnknownValue(issue, reply) {
  if (["invalid_key", "unrecognized_keys"].includes(issue.code)) return true;
  const isWord = ["string", "number"].includes(typeof valueAt(reply, issue.path));
  return isWord && ["invalid_value", "invalid_union"].includes(issue.code);
}

const valueAt = (reply, path) => path.reduce((value, key) => value?.[key], reply);

/** Blanks each unknown field and removes each unknown key. */
function blank(reply, { code, path, keys }) {
  const [holder, name] = [valueAt(reply, path.slice(0, -1)), path.at(-1)];
  if (code === "unrecognized_keys") keys.forEach((key) => delete valueAt(reply, path)[key]);
  else if (code === "invalid_key") delete holder[name];
  else holder[name] = null;
}

const LEFT_OUT = Symbol("left out");

/** Takes out of its list the innermost item that holds each issue. */
function leaveOutItems(reply, issues) {
  const places = issues.flatMap(({ path }) => {
    const depth = path.findLastIndex((key) => typeof key === "number");
    return depth < 0 ? [] : [[valueAt(reply, path.slice(0, depth)), path[depth]]];
  });
  for (const [list, index] of places) list[index] = LEFT_OUT;
  for (const [list] of places) list.splice(0, list.length, ...list.filter((it) => it !== LEFT_OUT));
}

/**
 * zod's safeParse, for a reply from a server that may be newer than the app. A value that the app
 * does not know becomes null where the schema allows that; otherwise the list item that holds it is
 * left out. The result then has `partial` set. `reply` is changed in place.
 */
export function parseKnownParts(schema, reply) {
  const whole = schema.safeParse(reply);
  if (whole.success) return whole;
  const { issues } = whole.error;
  if (!issues.every((issue) => isUnknownValue(issue, reply))) return whole;

  for (const issue of issues) blank(reply, issue);
  leaveOutItems(reply, schema.safeParse(reply).error?.issues ?? []);
  const known = schema.safeParse(reply);
  return known.success ? { ...known, partial: true } : whole;
}
