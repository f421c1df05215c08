import { useSelector } from "react-redux";
import { storagePrefix } from "../helpers/storage";

export const useSession = () => useSelector((state) => state.session);

export const useStoragePrefix = () => storagePrefix(useSession());
