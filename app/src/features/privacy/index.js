export { Consents } from "./components/Consents";
export { NoticeNeeded } from "./components/NoticeNeeded";
export { useDownloadMyData, usePublishNotice } from "./hooks/usePrivacy";
