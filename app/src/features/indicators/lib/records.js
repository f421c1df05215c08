/** The screen that lists the records behind each figure, and what it is to be asked. */
const RECORDS = {
  frequency: ["Accidents", { figure: "accidents" }],
  severity: ["Accidents", { figure: "days" }],
  fatalShare: ["Accidents", { figure: "fatal" }],
  unrecorded: ["Accidents", { figure: "unrecorded" }],
  daysToClose: ["Drilldown", { figure: "fixed" }],
  actionsOnTime: ["Drilldown", { kind: "actions", figure: "onTime", key: "true" }],
  firstResponse: ["Drilldown", { figure: "responded" }],
};

/** The arguments of `navigate` that open a figure's records for a period. */
export function recordsOf(name, { from, to }, siteId) {
  const [screen, params] = RECORDS[name];
  return [screen, { ...params, from, to, ...(siteId && { siteId }) }];
}
