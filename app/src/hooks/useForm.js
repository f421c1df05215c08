import { fieldProblems, problem } from "@osr/domain/fields";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../api/errors";

const rootOf = (path) => path.split(".")[0];
const isBlank = (value) => value == null || value === "";

/**
 * A form checked by the zod schema that the server uses too. `toInput` turns the values into what
 * the schema takes, and `onSubmit` gets the parsed result. What it throws lands in `errors`, by
 * field, or else in `failure`.
 */
export function useForm({ schema, initial, toInput = (values) => values, onSubmit }) {
  const { t } = useTranslation();
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(initial);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);
  const [controls] = useState(() => new Map());

  // The focus waits for the error to be drawn, so that both are scrolled into view.
  const [firstWrong, setFirstWrong] = useState({});
  useEffect(() => void controls.get(firstWrong.name)?.focus?.(), [controls, firstWrong]);

  function set(name, value) {
    setValues((old) => ({ ...old, [name]: value }));
    setErrors((old) =>
      Object.fromEntries(Object.entries(old).filter(([path]) => rootOf(path) !== name)),
    );
  }

  function show(fields, otherwise) {
    const paths = Object.keys(fields);
    const homeless = paths.find((path) => !(rootOf(path) in values));
    setErrors(fields);
    setFailure(paths.length > 0 ? (fields[homeless] ?? null) : otherwise);
    const first = Object.keys(values).find((name) => paths.some((path) => rootOf(path) === name));
    setFirstWrong({ name: first });
  }

  function word([path, found]) {
    const blank = path in values && isBlank(values[path]);
    const shown = blank && found.key !== problem("choose").key ? problem("required") : found;
    return [path, t(shown.key, shown)];
  }

  async function submit() {
    if (sending.current) return;
    const parsed = schema.safeParse(toInput(values));
    if (!parsed.success) {
      show(Object.fromEntries(Object.entries(fieldProblems(parsed.error)).map(word)));
      return;
    }
    sending.current = true;
    setBusy(true);
    show({}, null);
    try {
      await onSubmit(parsed.data);
      setSaved(values);
    } catch (error) {
      show(error.fields ?? {}, errorText(error));
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  return {
    values,
    errors,
    failure,
    busy,
    dirty: !busy && JSON.stringify(values) !== JSON.stringify(saved),
    set,
    submit,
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
