export { CoverCard, CoveringNote, CoverSheet } from "./components/Covers";
export { HandlerRow } from "./components/HandlerRow";
export { HandlerSheet } from "./components/HandlerSheet";
export { HandoverButton, HandOverChosen, HeirField, useHandover } from "./components/Handover";
export { useCovers } from "./hooks/useDuty";
