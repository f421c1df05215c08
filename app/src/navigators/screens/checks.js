const underAnalytics = { needs: "viewAnalytics", parent: () => "analytics" };

export default {
  screens: [
    { name: "Checks", path: "checks" },
    { name: "CheckDetail", path: "checks/:id" },
    { name: "CheckFigures", path: "analytics/checks", ...underAnalytics },
    { name: "AnswerFigures", path: "analytics/answers", ...underAnalytics },
  ],
};
