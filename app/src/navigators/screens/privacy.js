export default {
  screens: [
    { name: "Privacy", path: "privacy", parent: () => "settings" },
    { name: "PrivacyNotice", path: "privacy/notice", parent: () => "privacy" },
    {
      name: "NoticeEditor",
      path: "admin/privacy-notice",
      needs: "manageOrganisation",
      parent: () => "admin",
    },
  ],
};
