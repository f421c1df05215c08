export { FailureButtons } from "./components/FailureButtons";
export { OtherAddressBanner } from "./components/OtherAddressBanner";
export { QueueSender } from "./components/QueueSender";
export { RetryButton } from "./components/RetryButton";
export { UnsentBanner } from "./components/UnsentBanner";
export { UnsentPhotos } from "./components/UnsentPhotos";
export { useActionPhotos } from "./hooks/useActionPhotos";
export { useLocalReports, useOutbox, useSentLocally } from "./hooks/useOutbox";
export { useSentCheck } from "./hooks/useSentCheck";
export { useUnsent } from "./hooks/useUnsent";
export { createDraftWriter } from "./lib/draftWriter";
export { createPassSender } from "./lib/passSender";
export {
  asksForArea,
  checkContent,
  factsOfContent,
  hasFailed,
  isDraft,
  isForManagement,
  isQueued,
  isRefused,
  isSynced,
  isUntoldDanger,
  withAnswer,
  withNameHidden,
} from "./lib/records";
export { failureText, syncLook } from "./lib/syncLook";
