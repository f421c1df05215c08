export { DocumentMarks } from "./components/DocumentMarks";
export { LogoCard } from "./components/LogoCard";
export { useLetterhead } from "./hooks/useLetterhead";
export { printAttendance } from "./lib/printAttendance";
