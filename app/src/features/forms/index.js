export { AnswerList } from "./components/AnswerList";
export { DangerNotice } from "./components/DangerNotice";
export { KindSummary } from "./components/KindSummary";
export { QuestionList } from "./components/QuestionList";
export { useChecklists } from "./hooks/useChecklists";
export { templatesQuery, useTemplates } from "./hooks/useTemplates";
export { asksPlace } from "./lib/askingOrder";
export { answerRows, answerText } from "./lib/answerRows";
