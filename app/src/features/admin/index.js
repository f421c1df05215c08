export { AreaDependents } from "./components/AreaDependents";
export { InvitePreview } from "./components/InvitePreview";
export { NoMailNotice } from "./components/NoMailNotice";
export { PlacementFields, WorkerIdField } from "./components/PlacementFields";
export { SetupChecklist } from "./components/SetupChecklist";
export { MailTrouble, StorageFacts, StorageTrouble } from "./components/Upkeep";
export { UserSheet } from "./components/UserSheet";
export { useInviteMany, useInviteOne, useUsers } from "./hooks/useUsers";
export { addressesIn } from "./lib/addresses";
