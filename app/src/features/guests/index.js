export { GuestNameFields } from "./components/GuestNameFields";
export { LeaveButton } from "./components/LeaveButton";
export { usePosterKey } from "./hooks/usePosterKey";
