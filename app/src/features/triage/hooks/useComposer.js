import { newComment } from "@osr/domain/triage";
import { useEffect, useRef, useState } from "react";
import { useForm } from "../../../hooks/useForm";
import { useKeptText } from "../../../hooks/useKeptText";
import { useAddComment } from "../../reports";

/** A comment being written. Its text stays until the server has it, and sending it again adds no second one. */
export function useComposer(reportId) {
  const [text, keepText] = useKeptText(`${reportId}:comment`);
  const [asHandler, setAsHandler] = useState(false);
  // Kept like the text, or a note that was left half written would come back as an open comment.
  const [keptInternal, keepInternal] = useKeptText(`${reportId}:internal`);
  const internal = Boolean(keptInternal);
  const add = useAddComment(reportId);
  const latest = useRef(text);
  useEffect(() => {
    latest.current = text;
  }, [text]);

  const form = useForm({
    schema: newComment,
    initial: { text: "" },
    toInput: () => ({ text, asHandler, internal }),
    async onSubmit(comment) {
      await add.mutateAsync(comment);
      // Whatever was typed while it was on its way is the start of the next one.
      const typed = latest.current;
      keepText(typed.startsWith(text) ? typed.slice(text.length) : typed);
    },
  });

  return {
    text,
    asHandler,
    setAsHandler,
    internal,
    setInternal: (on) => keepInternal(on ? "on" : ""),
    busy: form.busy,
    error: form.errors.text ?? form.failure,
    send: form.submit,
    setText(value) {
      keepText(value);
      form.set("text", value);
    },
  };
}
