import account from "./account.json";
import actions from "./actions.json";
import admin from "./admin.json";
import board from "./board.json";
import checking from "./checking.json";
import committee from "./committee.json";
import common from "./common.json";
import consent from "./consent.json";
import duty from "./duty.json";
import events from "./events.json";
import forms from "./forms.json";
import guests from "./guests.json";
import notifications from "./notifications.json";
import photos from "./photos.json";
import queue from "./queue.json";
import reminders from "./reminders.json";
import reporting from "./reporting.json";
import sites from "./sites.json";
import support from "./support.json";
import triage from "./triage.json";

export default {
  account,
  actions,
  admin,
  board,
  checking,
  committee,
  common,
  consent,
  duty,
  events,
  forms,
  guests,
  notifications,
  photos,
  queue,
  reminders,
  reporting,
  sites,
  support,
  triage,
};
