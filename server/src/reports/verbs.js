import { verbsOn } from "../http/guard.js";
import { findReport } from "./store.js";

/** For a route's `config.needs`: "read", "takePart", "actAsAuthor", "addPhoto" or "handle". */
export const onReport = verbsOn("report", findReport);
