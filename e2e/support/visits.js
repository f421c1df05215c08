/**
 * Where access.spec.js finds each screen of the app's table, with `:name` for a record's id.
 * app/test/common/screens.test.js fails while one is missing.
 */
export const VISITS = {
  employee: {
    Home: "home",
    MyReports: "my-reports",
    FillForm: "report?templateId=:template",
    QueuedReport: "queued/:report",
    Notifications: "notifications",
    Actions: "actions",
    Board: "board",
  },
  admin: {
    Inbox: "inbox",
    ReportDetail: "reports/:report",
    ActionEditor: "action-editor?reportId=:report",
    ActionDetail: "actions/:action",
    SpotFix: "reports/:report/spot-fix",
    BoardEntry: "board/:entry",
    BoardEditor: "reports/:report/board",
    Training: "training",
    CourseEditor: "course-editor?courseId=:course",
    Course: "training/:course",
    Analytics: "analytics",
    Drilldown: "analytics/records",
    Settings: "settings",
    ResponseTimes: "response-times",
    Schedules: "reminders",
    ScheduleEditor: "reminders/edit",
    AdminSetup: "admin",
    Users: "admin/users",
    Invite: "admin/invite",
    Payroll: "admin/payroll",
    Slips: "admin/slips",
    Areas: "admin/areas",
    Organisation: "admin/organisation",
    Templates: "admin/forms",
    TemplateEditor: "admin/forms/edit?id=:template",
    Posters: "admin/posters",
    Import: "admin/import",
  },
};
