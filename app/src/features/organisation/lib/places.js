import { getAllTimezones, getCountry, getTimezone } from "countries-and-timezones";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf.
const NAMES = { en: en.countries, es: es.countries };

export const countryOptions = (language) =>
  Object.entries(NAMES[language])
    .map(([value, names]) => ({ value, label: [names].flat()[0] }))
    .sort((a, b) => a.label.localeCompare(b.label, language));

/** A device's time zone says where it is. Its language's `region` only chooses among that zone's countries. */
export function likelyCountry(zone, region) {
  const countries = getTimezone(zone)?.countries ?? [];
  // A region can also be a number, such as 419 for Latin America.
  return countries.includes(region) ? region : (countries[0] ?? getCountry(region)?.id ?? "");
}

const zonesOf = (country) => getCountry(country)?.timezones ?? [];

/** Every zone, with the current one and the country's own first. */
export function zoneOptions(country, current) {
  const names = [current, ...zonesOf(country), ...Object.keys(getAllTimezones())];
  return [...new Set(names)].map((value) => ({ value, label: value.replaceAll("_", " ") }));
}
