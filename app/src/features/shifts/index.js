export { MyShiftRow } from "./components/MyShiftRow";
export { useShiftOptions, useShifts } from "./hooks/useShifts";
