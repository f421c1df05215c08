export { InboxList } from "./components/InboxList";
export { ReportView } from "./components/ReportView";
export { useInbox } from "./hooks/useInbox";
