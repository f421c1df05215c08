export { EventQuestionsOffer } from "./components/EventQuestionsOffer";
export { FormEditor } from "./components/FormEditor";
export { StarterList } from "./components/StarterList";
export { useRestoreTemplate } from "./hooks/useTemplateChanges";
