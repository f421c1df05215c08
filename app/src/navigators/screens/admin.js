const needs = "manageOrganisation";

export default {
  screens: [
    { name: "AdminSetup", path: "admin", needs, parent: () => "settings" },
    {
      name: "Users",
      path: "admin/users",
      needs,
      parent: () => "admin",
      side: { label: "duty:side.users", icon: "people", order: 3.5 },
    },
    { name: "Invite", path: "admin/invite", needs, parent: () => "admin/users" },
    { name: "Payroll", path: "admin/payroll", needs, parent: () => "admin" },
    { name: "Slips", path: "admin/slips", needs, parent: () => "admin" },
    { name: "Areas", path: "admin/areas", needs, parent: () => "admin" },
    { name: "Sites", path: "admin/sites", needs, parent: () => "admin" },
    { name: "Organisation", path: "admin/organisation", needs, parent: () => "admin" },
    { name: "Letterhead", path: "admin/letterhead", needs, parent: () => "admin" },
    { name: "Import", path: "admin/import", needs: "importReports", parent: () => "admin" },
  ],
};
