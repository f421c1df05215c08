import { SEVERITIES } from "@osr/domain/model";
import { namedOption } from "../../areas";

/** Choices for codes that the domain words under `group`. */
export const optionsOf = (t, group, codes) =>
  codes.map((value) => ({ value, label: t(`domain:${group}.${value}`) }));

export const severityText = (t, severity) => `${severity} ${t(`domain:severity.${severity}`)}`;

export const severityOptions = (t) =>
  SEVERITIES.map((value) => ({
    value,
    label: severityText(t, value),
    hint: t(`domain:severityMeaning.${value}`),
  }));

export const areaOptions = (areas) => areas.map(namedOption);
