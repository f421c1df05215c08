// One download for all of them: what two downloads share, Expo moves into the first one.
const adminScreen = (name, path) => ({
  name,
  path,
  needs: "manageOrganisation",
  load: async () => ({ default: (await import("../../screens/admin")).default[name] }),
});

export default {
  screens: [
    adminScreen("AdminSetup", "admin"),
    adminScreen("Users", "admin/users"),
    adminScreen("Invite", "admin/invite"),
    adminScreen("Areas", "admin/areas"),
    adminScreen("Organisation", "admin/organisation"),
  ],
};
