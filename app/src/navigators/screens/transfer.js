export default {
  screens: [
    {
      name: "Import",
      path: "admin/import",
      needs: "importReports",
      load: () => import("../../screens/transfer/ImportScreen"),
      parent: () => "admin",
    },
  ],
  background: [],
};
