export { GuestNameFields } from "./components/GuestNameFields";
export { LeaveButton } from "./components/LeaveButton";
export { OpenInApp } from "./components/OpenInApp";
export { usePosterKey, usePosterVisit } from "./hooks/usePoster";
