import { useLanguageSync } from "../../hooks/account/useLanguageSync";

export function LanguageSync() {
  useLanguageSync();
  return null;
}
