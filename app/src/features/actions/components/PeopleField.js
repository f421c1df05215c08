import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Avatar, SelectField } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useAreas } from "../../areas";
import { usePeopleSearch } from "../hooks/usePeopleSearch";

export const NOBODY = { id: null };

function usePeopleOptions(first, among) {
  const { t } = useTranslation("actions");
  const { user } = useMe();
  const areas = useAreas().data ?? [];
  const { people, onSearch, error } = usePeopleSearch(first, among);
  const options = people.map(({ id, displayName, role, areaIds = [] }) => {
    const places = areas.filter((area) => areaIds.includes(area.id)).map((area) => area.name);
    return {
      value: id,
      label: id === user.id ? t("you", { name: displayName }) : displayName,
      hint: role && [t(`domain:role.${role}`), ...places].join(" · "),
      left: <Avatar name={displayName} />,
    };
  });
  const personOf = (id) => {
    const { displayName } = [...first, ...people].find((person) => person.id === id);
    return { id, displayName };
  };
  return {
    field: {
      options,
      onSearch,
      ...(error && { help: `${t("peopleMissing")} ${errorText(error)}` }),
    },
    personOf,
  };
}

/** `value` is `{ id, displayName }`, with a null id for someone who has left. `without` lists ids not to offer. */
export function OwnerField({ value, onChange, areaId, without = [], ...field }) {
  const { t } = useTranslation("actions");
  const { user } = useMe();
  const people = usePeopleOptions(value.id ? [user, value] : [user], { areaId });
  return (
    <SelectField
      required
      label={t("owner")}
      {...field}
      {...people.field}
      options={people.field.options.filter((option) => !without.includes(option.value))}
      value={value.id}
      valueLabel={value.displayName}
      onChange={(id) => onChange(people.personOf(id))}
    />
  );
}

/** `value` is a list of `{ id, displayName }`, and `suggested` come first. */
export function AttendeesField({ value, onChange, suggested, courseId, ...field }) {
  const people = usePeopleOptions(suggested, { courseId });
  const personOf = (id) => value.find((person) => person.id === id) ?? people.personOf(id);
  const unlisted = value
    .filter(({ id }) => !people.field.options.some((option) => option.value === id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <SelectField
      multiple
      {...field}
      {...people.field}
      options={[...people.field.options, ...unlisted]}
      value={value.map((person) => person.id)}
      onChange={(ids) => onChange(ids.map(personOf))}
    />
  );
}
