export { ShiftList, SiteList } from "./components/Lists";
