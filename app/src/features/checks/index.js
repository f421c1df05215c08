export { CheckCard } from "./components/CheckCard";
export { CheckExports } from "./components/CheckExports";
export { FiguresScreen } from "./components/FiguresScreen";
export { ChecksButton, FormFigureLinks } from "./components/Links";
export { useAnswerFigures, useCheck, useCheckFigures, useChecks } from "./hooks/useChecks";
export { answerCharts, checkCharts, checkHeadlines } from "./lib/charts";
export { printCheck } from "./lib/printChecks";
