// One download for all of them: what two downloads share, Expo moves into the first one.
const adminScreen = (name, path, parent) => ({
  name,
  path,
  needs: "manageOrganisation",
  parent: () => parent,
  load: async () => ({ default: (await import("../../screens/admin")).default[name] }),
});

export default {
  screens: [
    adminScreen("AdminSetup", "admin", "settings"),
    adminScreen("Users", "admin/users", "admin"),
    adminScreen("Invite", "admin/invite", "admin/users"),
    adminScreen("Areas", "admin/areas", "admin"),
    adminScreen("Organisation", "admin/organisation", "admin"),
  ],
};
