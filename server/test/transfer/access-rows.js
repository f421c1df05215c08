/** The rows of the access table for exports and the hazard matrix, given its groups of people. */
export const exportRows = ({ triagers }) => [
  ["GET /analytics/hazards", triagers],
  ...["reports", "actions", "checks", "hazards"].flatMap((kind) =>
    ["csv", "xlsx"].map((format) => [`GET /exports/${kind}.${format}`, triagers]),
  ),
];
