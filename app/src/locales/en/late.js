import analytics from "./analytics.json";
import checks from "./checks.json";
import enrolment from "./enrolment.json";
import hazards from "./hazards.json";
import incidents from "./incidents.json";
import indicators from "./indicators.json";
import letterhead from "./letterhead.json";
import posterKeys from "./posterKeys.json";
import privacy from "./privacy.json";
import publishing from "./publishing.json";
import siteSetup from "./siteSetup.json";
import transfer from "./transfer.json";
import upkeep from "./upkeep.json";

export default {
  analytics,
  checks,
  enrolment,
  hazards,
  incidents,
  indicators,
  letterhead,
  posterKeys,
  privacy,
  publishing,
  siteSetup,
  transfer,
  upkeep,
};
