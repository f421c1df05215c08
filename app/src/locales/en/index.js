import account from "./account.json";
import actions from "./actions.json";
import admin from "./admin.json";
import analytics from "./analytics.json";
import board from "./board.json";
import checking from "./checking.json";
import checks from "./checks.json";
import committee from "./committee.json";
import common from "./common.json";
import consent from "./consent.json";
import duty from "./duty.json";
import enrolment from "./enrolment.json";
import events from "./events.json";
import forms from "./forms.json";
import guests from "./guests.json";
import letterhead from "./letterhead.json";
import incidents from "./incidents.json";
import indicators from "./indicators.json";
import hazards from "./hazards.json";
import notifications from "./notifications.json";
import photos from "./photos.json";
import posterKeys from "./posterKeys.json";
import privacy from "./privacy.json";
import publishing from "./publishing.json";
import queue from "./queue.json";
import reminders from "./reminders.json";
import reporting from "./reporting.json";
import siteSetup from "./siteSetup.json";
import sites from "./sites.json";
import support from "./support.json";
import transfer from "./transfer.json";
import triage from "./triage.json";
import upkeep from "./upkeep.json";

export default {
  account,
  actions,
  admin,
  analytics,
  board,
  checking,
  checks,
  committee,
  common,
  consent,
  duty,
  enrolment,
  events,
  forms,
  guests,
  letterhead,
  incidents,
  indicators,
  hazards,
  notifications,
  photos,
  posterKeys,
  privacy,
  publishing,
  queue,
  reminders,
  reporting,
  siteSetup,
  sites,
  support,
  transfer,
  triage,
  upkeep,
};
