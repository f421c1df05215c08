import AsyncStorage from "@react-native-async-storage/async-storage";
import { SEPARATORS } from "@osr/domain/transfer";
import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { toast } from "../../../components";

const KEY = "osr:separator";

// Where decimals take a comma, as in Colombia, spreadsheets split columns at semicolons.
const likelySeparator = () => (getLocales()[0].decimalSeparator === "," ? ";" : ",");

/** The separator of exported CSV files. It is kept for the device, as it suits its spreadsheet program. */
export function useSeparator() {
  const [separator, setSeparator] = useState(likelySeparator);
  useEffect(() => {
    const restore = (kept) => SEPARATORS.includes(kept) && setSeparator(kept);
    AsyncStorage.getItem(KEY).then(restore, toast.error);
  }, []);
  function choose(chosen) {
    setSeparator(chosen);
    AsyncStorage.setItem(KEY, chosen).catch(toast.error);
  }
  return [separator, choose];
}
