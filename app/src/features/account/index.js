export { AddressSheet } from "./components/AddressSheet";
export { LanguageSync } from "./components/LanguageSync";
export { DeletionDialog, SignOutDialog, UnsentWarning } from "./components/LeavingDialogs";
export { LanguageSheet, PasswordSheet, ProfileSheet } from "./components/ProfileSheets";
export { ResetNotice, ResetRecord } from "./components/ResetRecord";
export { SignOutButton } from "./components/SignOutButton";
export { useChangeProfile, useDeleteAccount, useSignOut } from "./hooks/useAccount";
