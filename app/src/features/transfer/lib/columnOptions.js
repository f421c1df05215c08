/** A file's columns as a SelectField's options, each with its first values as a hint. */
export const columnOptions = (table) =>
  table.columns.map(({ name, samples }) => ({
    value: name,
    label: name,
    hint: samples.join(" · "),
  }));
