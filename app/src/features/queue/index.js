export { RetryButton } from "./components/RetryButton";
export { UnsentBanner } from "./components/UnsentBanner";
export { UnsentPhotos } from "./components/UnsentPhotos";
export { useActionPhotos } from "./hooks/useActionPhotos";
export { useLocalReports, useOutbox, useSentLocally } from "./hooks/useOutbox";
export { usePhotoCleanup, useSending } from "./hooks/useSending";
export { useUnsent } from "./hooks/useUnsent";
export { createDraftWriter } from "./lib/draftWriter";
export {
  asksForArea,
  checkContent,
  factsOfContent,
  hasFailed,
  isDraft,
  isQueued,
  isSynced,
  withAnswer,
  withNameHidden,
} from "./lib/records";
export { failureText, syncLook } from "./lib/syncLook";
