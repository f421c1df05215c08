import { OfflineSupplies } from "../features/reporting";
import GuestHomeScreen from "../screens/guests/GuestHomeScreen";
import { screens } from "./table";

const SHARED = ["MyReports", "FillForm", "QueuedReport", "ReportDetail", "Notifications"];
const named = (wanted) => screens.find(({ name }) => name === wanted);

/** All that a guest has of the table. The server refuses them what the rest would ask for. */
export const guestTable = {
  screens: [{ ...named("Home"), component: GuestHomeScreen }, ...SHARED.map(named)],
  background: [OfflineSupplies],
};
