import { Refusal } from "../../refusal.js";

export const unreadable = (name, values) => new Refusal(422, `transfer:${name}`, { values });

export const overLimit = (name, max) => new Refusal(413, `transfer:${name}`, { values: { max } });

/** A refusal that another value of one query field would put right. */
export const askFor = (field, name, values) =>
  new Refusal(422, `transfer:${name}`, {
    values,
    fields: { [field]: { key: `transfer:${name}`, ...values } },
  });

export const damaged = () => unreadable("not_a_workbook");
