import { useState } from "react";
import { isSame } from "../helpers/changes";

/**
 * What a form holds. A field shows what the person has entered, and until then what `record` has
 * now, or else what `initial` had when the form opened.
 */
export function useFormValues({ initial, record }) {
  const [start] = useState(initial);
  const [entered, setEntered] = useState({});
  // Once a field has been sent, the record on screen may no longer be what the server holds.
  const [sent, setSent] = useState([]);
  const [saved, setSaved] = useState({});
  const base = { ...start, ...record };

  function set(name, value) {
    const undone = isSame(value, base[name]) && !sent.includes(name);
    setEntered(({ [name]: replaced, ...others }) =>
      undone ? others : { ...others, [name]: value },
    );
  }

  const values = { ...base, ...entered };
  return {
    base,
    values,
    entered,
    sent,
    dirty: !isSame(values, { ...base, ...saved }),
    set,
    noteSent: () => setSent(Object.keys(entered)),
    noteSaved: () => setSaved(entered),
  };
}
