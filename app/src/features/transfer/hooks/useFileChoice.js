import AsyncStorage from "@react-native-async-storage/async-storage";
import { EXPORT_TYPES, SEPARATORS } from "@osr/domain/transfer";
import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { toast } from "../../../components";

const FORMATS = Object.keys(EXPORT_TYPES);

// Where decimals take a comma, as in Colombia, spreadsheets split columns at semicolons.
const likelySeparator = () => (getLocales()[0].decimalSeparator === "," ? ";" : ",");

function useKeptChoice(key, choices, usual) {
  const [value, setValue] = useState(usual);
  useEffect(() => {
    const restore = (kept) => choices.includes(kept) && setValue(kept);
    AsyncStorage.getItem(key).then(restore, toast.error);
  }, [key, choices]);
  function choose(chosen) {
    setValue(chosen);
    AsyncStorage.setItem(key, chosen).catch(toast.error);
  }
  return [value, choose];
}

/** The format of exports and a CSV's separator. The device keeps them, as they suit its spreadsheet program. */
export function useFileChoice() {
  const [format, chooseFormat] = useKeptChoice("osr:export-format", FORMATS, "csv");
  const [separator, chooseSeparator] = useKeptChoice("osr:separator", SEPARATORS, likelySeparator);
  return { format, chooseFormat, separator, chooseSeparator };
}
