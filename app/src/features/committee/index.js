export { PackButton, PackRows } from "./components/PackChoices";
export { usePrintPack } from "./hooks/usePrintPack";
