import { useLanguageSync } from "../hooks/useLanguageSync";

export function LanguageSync() {
  useLanguageSync();
  return null;
}
