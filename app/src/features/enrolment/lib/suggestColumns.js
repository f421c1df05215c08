import { wordsOf } from "@osr/domain/text";

// In the order of choosing, so that "Last name" is taken before "Name" is looked for.
const NAMES = {
  email: /\b(e ?mail|correo)\b/,
  surname: /^(surnames?|last names?|family name|apellidos?)$/,
  area: /\b(area|department|departamento|seccion|section|dependencia)\b/,
  site: /^(site|plant|sede|planta)$/,
  // A job title, such as "Cargo", is not a role.
  role: /^(role|rol)$/,
  name: /\b(names?|nombres?)\b/,
  workerId:
    /^(?!.*\b(tipo|type)\b).*\b(id|cedula|cc|c|documento|identificacion|dni|payroll|nomina|codigo|number)\b/,
};

/** A guess at the column that each of a payroll's fields is in. */
export function suggestColumns(columns, hasSites) {
  const free = new Set(columns.map(({ name }) => name));
  const suggested = {};
  for (const [field, pattern] of Object.entries(NAMES)) {
    if (field === "site" && !hasSites) continue;
    const column = [...free].find((name) => pattern.test(wordsOf(name).join(" ")));
    if (free.delete(column)) suggested[field] = column;
  }
  return suggested;
}
