export { SupportSection } from "./components/SupportSection";
export { UpdateNotice } from "./components/UpdateNotice";
