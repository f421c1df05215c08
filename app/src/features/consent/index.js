export { ConsentGate } from "./components/ConsentGate";
export { NoticeText } from "./components/NoticeText";
export { SensitiveAnswers } from "./components/SensitiveAnswers";
export { useNotice } from "./hooks/useNotice";
