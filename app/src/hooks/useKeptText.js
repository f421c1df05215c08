import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { useStoragePrefix } from "./useSession";

// The text is still on screen, so if the device cannot store it, only the saved copy is lost.
const ignore = () => {};

/** Text being typed, kept on the device until it is emptied, so that leaving does not lose it. */
export function useKeptText(name) {
  const key = `${useStoragePrefix()}text:${name}`;
  const [text, setText] = useState("");

  useEffect(() => {
    AsyncStorage.getItem(key).then((kept) => kept && setText((typed) => typed || kept), ignore);
  }, [key]);

  function keep(value) {
    setText(value);
    (value ? AsyncStorage.setItem(key, value) : AsyncStorage.removeItem(key)).catch(ignore);
  }
  return [text, keep];
}

/** A `useForm` field whose text is the kept one. */
export function keptField(form, name, [value, keep]) {
  const { onChange, ...field } = form.field(name);
  function type(text) {
    keep(text);
    onChange(text);
  }
  return { ...field, value, onChange: type };
}
