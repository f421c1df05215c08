/* Makes requests from the API's own description: sound ones, then each with one part spoilt. */

const nested = (depth) => `${"[".repeat(depth)}${"]".repeat(depth)}`;

/** As JSON text, so that it can hold what JSON.stringify would not write. */
const BAD_VALUES = [
  ...["a\0b", "\ud800", "", " ", "x".repeat(20_000), "é\u0301".repeat(40), "ﷺ".repeat(60)],
  ...["'\"\\%_*:&|!(", "{{count}} $t(x)", "__proto__", "constructor", "not-an-id"],
  ...["00000000-0000-0000-0000-000000000000", "0000-01-01", "9999-12-31", "2026-02-30"],
  ...["9999-12-31T23:59:59Z", "0000-01-01T00:00:00+23:59", "9".repeat(30)],
  ...[-1, 0, 1.5, 2 ** 31, 2 ** 53 - 1, 1e300, null, true, [], {}, [null], [[]]],
]
  .map((value) => JSON.stringify(value))
  .concat("1e999", '{"__proto__":{"a":1}}', nested(5000));

const SORT_VALUES = ['"a\\u0000"', '"\\ud800"', '"x"', "-1", "1.5", "9007199254740991", "1e300"];
const cursorsWith = (id) =>
  [...SORT_VALUES, `"${id}"`]
    .flatMap((a) => [
      [a],
      [a, a],
      [a, "1"],
      ["1", a],
      [a, `"${id}"`],
      [a, a, a],
      ["1", a, `"${id}"`],
    ])
    .map((values) => Buffer.from(`[${values}]`).toString("base64url"));

/** A value that fits a JSON schema. `known` gives the real thing for a field's name, if any. */
export function soundValue(schema, name, { known, random }) {
  const any = (items) => items[Math.floor(random() * items.length)];
  const inner = (part, partName = name) => soundValue(part, partName, { known, random });
  if (known(name) !== undefined) return known(name);
  const choices = (schema.anyOf ?? schema.oneOf)?.filter(({ type }) => type !== "null");
  if (choices) return inner(any(choices));
  if (schema.enum ?? schema.const) return any(schema.enum ?? [schema.const]);
  if (schema.properties) {
    const fields = Object.entries(schema.properties).filter(
      ([key]) => schema.required?.includes(key) || random() < 0.3,
    );
    return Object.fromEntries(fields.map(([key, part]) => [key, inner(part, key)]));
  }
  if (schema.type === "array") return [inner(schema.items ?? {}, name.replace(/s$/, ""))];
  if (schema.type === "boolean") return random() < 0.5;
  if (["integer", "number"].includes(schema.type)) return Math.max(schema.minimum ?? 1, 1);
  const formats = {
    date: "2026-06-01",
    "date-time": "2026-06-01T12:00:00Z",
    uuid: known("clientId"),
  };
  return formats[schema.format] ?? `Some words ${Math.floor(random() * 1e6)}`;
}

export function* placesIn(value, path = []) {
  yield path;
  if (typeof value !== "object" || value === null) return;
  for (const key of Object.keys(value)) yield* placesIn(value[key], [...path, key]);
}

const HOLE = "<<hole>>";

export function spoilt(value, path, bad) {
  const root = { value: structuredClone(value) };
  const keys = ["value", ...path];
  const parent = keys.slice(0, -1).reduce((at, key) => at?.[key], root);
  if (parent) parent[keys.at(-1)] = HOLE;
  return JSON.stringify(root.value).replace(`"${HOLE}"`, () => bad);
}

function inUrl(bad) {
  const text = bad.startsWith('"') ? JSON.parse(bad) : bad;
  return text === "\ud800" ? "%ED%A0%80" : encodeURIComponent(text.slice(0, 1500));
}

/** Yields `{ path, body }` for one operation, where `body` is JSON text. */
export function* malformedRequests(pattern, { parameters = [], requestBody }, world) {
  const bodySchema = requestBody?.content["application/json"]?.schema;
  const soundBody = (given = world) => bodySchema && soundValue(bodySchema, "", given);

  function request(overrides = {}, body = JSON.stringify(soundBody())) {
    const valueOf = ({ name, schema }) =>
      overrides[name] ?? encodeURIComponent(soundValue(schema, name, world));
    const path = pattern.replace(/{(\w+)}/g, (match, name) =>
      valueOf(parameters.find((each) => each.name === name)),
    );
    const query = parameters
      .filter((each) => each.in === "query" && (each.required || each.name in overrides))
      .map((each) => `${each.name}=${valueOf(each)}`);
    return { path: `${path}?${query.join("&")}`, body };
  }

  for (let times = 0; times < 3; times += 1) yield request();
  for (const { name } of parameters) {
    for (const bad of [...BAD_VALUES.map(inUrl), "%zz", `1&${name}=2`])
      yield request({ [name]: bad });
    if (name === "cursor") {
      for (const cursor of cursorsWith(world.known("clientId"))) yield request({ cursor });
    }
  }
  for (const body of ["", "{", "null", '"text"', nested(100_000)]) yield request({}, body);
  if (!bodySchema) return;
  const everyField = soundBody({ ...world, random: () => 0 });
  for (const path of placesIn(everyField)) {
    for (const bad of BAD_VALUES) {
      const base = { ...soundBody(), ...(path[0] && { [path[0]]: everyField[path[0]] }) };
      yield request({}, spoilt(base, path, bad));
    }
  }
}
