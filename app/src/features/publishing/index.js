export { EntryCard } from "./components/EntryCard";
export { EntryEditor } from "./components/EntryEditor";
export { EntryPoster } from "./components/EntryPoster";
export { HandlerTools } from "./components/HandlerTools";
export { useEntry, useEntryList, usePrintNotice } from "./hooks/useEntries";
export { useShareEntry } from "./hooks/useShareEntry";
