export default {
  screens: [
    { name: "Board", path: "board" },
    { name: "BoardEntry", path: "board/:id", parent: () => "board" },
    {
      name: "BoardEditor",
      path: "reports/:reportId/board",
      needs: "triage",
      parent: ({ reportId }) => `reports/${reportId}`,
    },
  ],
};
