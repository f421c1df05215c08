import assert from "node:assert/strict";
import { test } from "node:test";
import { assessRisk } from "../src/risk.js";
import { disputeDaysLeft, stepsFor } from "../src/steps.js";

const CONSEQUENCES = ["death", "permanent_harm", "time_off", "no_time_off"];

/** Score and level for each consequence above, worked out from the guide's tables. */
const GTC_45 = {
  "very_high continuous": ["4000 I", "2400 I", "1000 I", "400 II"],
  "very_high frequent": ["3000 I", "1800 I", "750 I", "300 II"],
  "very_high occasional": ["2000 I", "1200 I", "500 II", "200 II"],
  "very_high sporadic": ["1000 I", "600 I", "250 II", "100 III"],
  "high continuous": ["2400 I", "1440 I", "600 I", "240 II"],
  "high frequent": ["1800 I", "1080 I", "450 II", "180 II"],
  "high occasional": ["1200 I", "720 I", "300 II", "120 III"],
  "high sporadic": ["600 I", "360 II", "150 II", "60 III"],
  "medium continuous": ["800 I", "480 II", "200 II", "80 III"],
  "medium frequent": ["600 I", "360 II", "150 II", "60 III"],
  "medium occasional": ["400 II", "240 II", "100 III", "40 III"],
  "medium sporadic": ["200 II", "120 III", "50 III", "20 IV"],
  "low continuous": ["null IV", "null IV", "null IV", "null IV"],
  "low frequent": ["null IV", "null IV", "null IV", "null IV"],
  "low occasional": ["null IV", "null IV", "null IV", "null IV"],
  "low sporadic": ["null IV", "null IV", "null IV", "null IV"],
};

test("all 64 GTC 45 combinations give the guide's score and level", () => {
  for (const [row, expected] of Object.entries(GTC_45)) {
    const [deficiency, exposure] = row.split(" ");
    const found = CONSEQUENCES.map((consequence) => {
      const { score, level } = assessRisk({ deficiency, exposure, consequence });
      return `${score} ${level}`;
    });
    assert.deepEqual(found, expected, row);
  }
});

const DAY = 86_400_000;
const person = (id, role, areaIds = []) => ({ id, role, areaIds, orgId: "org" });
const author = person("author", "employee", ["warehouse"]);
const supervisor = person("supervisor", "supervisor", ["warehouse"]);
const reportIn = (status, more) => ({
  orgId: "org",
  authorId: "author",
  areaId: "warehouse",
  status,
  resolvedAt: 0,
  confirmedAt: null,
  ...more,
});

test("each status offers its own steps to the handler and the author, and none to others", () => {
  const expected = {
    submitted: [
      "review reject duplicate link_repeat add_action correct assess_risk find_cause",
      "",
    ],
    in_review: ["no_fix add_action correct assess_risk find_cause", ""],
    action_planned: ["add_action correct assess_risk find_cause", ""],
    resolved: ["correct assess_remaining_risk find_cause close", "confirm dispute"],
    closed: ["assess_remaining_risk find_cause", "report_again"],
    rejected: ["", ""],
  };
  const people = [supervisor, author, person("other", "supervisor", ["workshop"])];
  for (const [status, steps] of Object.entries(expected)) {
    const found = people.map((user) => stepsFor(user, reportIn(status), DAY).join(" "));
    assert.deepEqual(found, [...steps, ""], status);
  }
  assert.deepEqual(stepsFor(supervisor, reportIn("closed", { imported: true }), DAY), []);
});

test("the author has 14 days to the millisecond, and can still dispute a confirmed fix", () => {
  const report = reportIn("resolved");
  const left = [0, 1, DAY, 13 * DAY, 14 * DAY, 14 * DAY + 1].map((now) =>
    disputeDaysLeft(report, now),
  );
  assert.deepEqual(left, [14, 14, 13, 1, 1, null]);
  assert.deepEqual(stepsFor(author, report, 14 * DAY), ["confirm", "dispute"]);
  assert.deepEqual(stepsFor(author, report, 14 * DAY + 1), ["report_again"]);
  assert.deepEqual(stepsFor(author, { ...report, confirmedAt: 5 }, DAY), ["dispute"]);
});
