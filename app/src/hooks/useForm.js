import { fieldProblems, problem } from "@osr/domain/fields";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../api/errors";
import { changesIn } from "../helpers/changes";
import { useFormValues } from "./useFormValues";

// These say more about an empty field than "required" would.
const SAID_OF_BLANKS = [problem("choose").key, problem("cause_needed").key];
const isBlank = (value) => value == null || value === "";

/**
 * A form checked by the zod schema that the server uses too. `toInput` turns the values into what
 * the schema takes, and `onSubmit` gets the parsed result. What it throws lands in `errors`, by
 * field, or else in `failure`.
 *
 * A form that edits something gives it as `record`, as the query has it now. The fields that the
 * person has not touched then follow it, and `onSubmit(changes, whole)` gets only what they changed.
 * `initial` is for a new record, and for fields that the record does not have.
 */
export function useForm({ schema, initial, record, toInput = (values) => values, onSubmit }) {
  const { t } = useTranslation();
  const { values, ...edits } = useFormValues({ initial, record });
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);
  const [controls] = useState(() => new Map());
  // The field that an error's path belongs to. A field's own name may have dots in it.
  const rootOf = (path) => (path in values ? path : path.split(".")[0]);

  // The focus waits for the error to be drawn, so that both are scrolled into view.
  const [firstWrong, setFirstWrong] = useState({});
  useEffect(() => void controls.get(firstWrong.name)?.focus?.(), [controls, firstWrong]);

  function set(name, value) {
    edits.set(name, value);
    setErrors((old) =>
      Object.fromEntries(Object.entries(old).filter(([path]) => rootOf(path) !== name)),
    );
  }

  function show(fields, otherwise) {
    const paths = Object.keys(fields);
    const pathWithoutField = paths.find((path) => !(rootOf(path) in values));
    setErrors(fields);
    setFailure(paths.length > 0 ? (fields[pathWithoutField] ?? null) : otherwise);
    const first = Object.keys(values).find((name) => paths.some((path) => rootOf(path) === name));
    setFirstWrong({ name: first });
  }

  function word([path, found]) {
    const blank = path in values && isBlank(values[path]);
    const shown = blank && !SAID_OF_BLANKS.includes(found.key) ? problem("required") : found;
    return [path, t(shown.key, shown)];
  }

  function changesOf(whole) {
    const untouched = toInput(edits.base);
    const before = { ...(schema.safeParse(untouched).data ?? untouched) };
    for (const name of edits.sent) delete before[name];
    return changesIn(whole, [before]);
  }

  async function submitTo(send) {
    if (sending.current) return;
    const parsed = schema.safeParse(toInput(values));
    if (!parsed.success) {
      show(Object.fromEntries(Object.entries(fieldProblems(parsed.error)).map(word)));
      return;
    }
    sending.current = true;
    setBusy(true);
    show({}, null);
    edits.noteSent();
    try {
      await send(record ? changesOf(parsed.data) : parsed.data, parsed.data);
      edits.noteSaved();
    } catch (error) {
      show(error.fields ?? {}, errorText(error));
      if (error.code === "already_saved") setFailure(error.reason);
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    /** Only the fields that the person has changed. */
    entered: edits.entered,
    errors,
    failure,
    busy,
    dirty: !busy && edits.dirty,
    set,
    submit: () => submitTo(onSubmit),
    /** For a second button: the same checks, with `send` in place of `onSubmit`. */
    submitTo,
    clearErrors: () => show({}, null),
    /** Props for any input of `components/`. */
    field: (name) => ({
      value: values[name],
      error: errors[name] ?? Object.entries(errors).find(([path]) => rootOf(path) === name)?.[1],
      onChange: (value) => set(name, value),
      ref: (control) => void controls.set(name, control),
    }),
  };
}
