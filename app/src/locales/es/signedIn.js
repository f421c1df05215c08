import actions from "./actions.json";
import admin from "./admin.json";
import board from "./board.json";
import checking from "./checking.json";
import committee from "./committee.json";
import consent from "./consent.json";
import duty from "./duty.json";
import events from "./events.json";
import forms from "./forms.json";
import notifications from "./notifications.json";
import photos from "./photos.json";
import queue from "./queue.json";
import reminders from "./reminders.json";
import reporting from "./reporting.json";
import sites from "./sites.json";
import triage from "./triage.json";

export default {
  actions,
  admin,
  board,
  checking,
  committee,
  consent,
  duty,
  events,
  forms,
  notifications,
  photos,
  queue,
  reminders,
  reporting,
  sites,
  triage,
};
