/*
 * The screens that the web app downloads after its first one is shown, by their route's name. They
 * share one download, because Expo moves whatever two downloads share into the first one.
 */
import "../locales/late";

export { default as ActionDetail } from "../screens/actions/ActionDetailScreen";
export { default as ActionEditor } from "../screens/actions/ActionEditorScreen";
export { default as Actions } from "../screens/actions/ActionsScreen";
export { default as CourseEditor } from "../screens/actions/CourseEditorScreen";
export { default as Course } from "../screens/actions/CourseScreen";
export { default as SpotFix } from "../screens/actions/SpotFixScreen";
export { default as Training } from "../screens/actions/TrainingScreen";
export { default as AdminSetup } from "../screens/admin/AdminSetupScreen";
export { default as Areas } from "../screens/admin/AreasScreen";
export { default as Invite } from "../screens/admin/InviteScreen";
export { default as Letterhead } from "../screens/admin/LetterheadScreen";
export { default as Organisation } from "../screens/admin/OrganisationScreen";
export { default as Payroll } from "../screens/admin/PayrollScreen";
export { default as Sites } from "../screens/admin/SitesScreen";
export { default as Slips } from "../screens/admin/SlipsScreen";
export { default as Users } from "../screens/admin/UsersScreen";
export { default as Analytics } from "../screens/analytics/AnalyticsScreen";
export { default as Drilldown } from "../screens/analytics/DrilldownScreen";
export { default as Hazards } from "../screens/analytics/HazardsScreen";
export { default as BoardEditor } from "../screens/board/BoardEditorScreen";
export { default as BoardEntry } from "../screens/board/BoardEntryScreen";
export { default as Board } from "../screens/board/BoardScreen";
export { default as AnswerFigures } from "../screens/checks/AnswerFiguresScreen";
export { default as CheckDetail } from "../screens/checks/CheckDetailScreen";
export { default as CheckFigures } from "../screens/checks/CheckFiguresScreen";
export { default as Checks } from "../screens/checks/ChecksScreen";
export { default as Committee } from "../screens/committee/CommitteeScreen";
export { default as Posters } from "../screens/forms/PostersScreen";
export { default as TemplateEditor } from "../screens/forms/TemplateEditorScreen";
export { default as Templates } from "../screens/forms/TemplatesScreen";
export { default as Accidents } from "../screens/incidents/AccidentsScreen";
export { default as EventRecord } from "../screens/incidents/EventRecordScreen";
export { default as Headcounts } from "../screens/incidents/HeadcountsScreen";
export { default as IncidentDeadlines } from "../screens/incidents/IncidentDeadlinesScreen";
export { default as Indicators } from "../screens/incidents/IndicatorsScreen";
export { default as InsurerNotice } from "../screens/incidents/InsurerNoticeScreen";
export { default as Investigation } from "../screens/incidents/InvestigationScreen";
export { default as Targets } from "../screens/incidents/TargetsScreen";
export { default as ResponseTimes } from "../screens/notifications/ResponseTimesScreen";
export { default as NoticeEditor } from "../screens/privacy/NoticeEditorScreen";
export { default as PrivacyNotice } from "../screens/privacy/PrivacyNoticeScreen";
export { default as Privacy } from "../screens/privacy/PrivacyScreen";
export { default as ScheduleEditor } from "../screens/reminders/ScheduleEditorScreen";
export { default as Schedules } from "../screens/reminders/SchedulesScreen";
export { default as Import } from "../screens/transfer/ImportScreen";
export { default as Covers } from "../screens/triage/CoversScreen";
export { default as Inbox } from "../screens/triage/InboxScreen";
export { default as ReportDetail } from "../screens/triage/ReportDetailScreen";
