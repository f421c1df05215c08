export { EventForm } from "./components/EventForm";
export { InvestigationForm } from "./components/InvestigationForm";
export { NoticeForm } from "./components/NoticeForm";
export { WithCase } from "./components/WithCase";
