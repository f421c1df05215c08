import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Avatar, Button, OptionSheet } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { usePeopleSearch } from "../../actions";

/** Lets someone who triages enter another member's report. `person` is null for their own. */
export function OnBehalf({ person, onChange }) {
  const { t } = useTranslation("guests");
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="people"
        label={t(person ? "behalf.change" : "behalf.start")}
        onPress={() => setChoosing(true)}
      />
      {choosing && <PersonSheet {...{ person, onChange }} onClose={() => setChoosing(false)} />}
    </>
  );
}

function PersonSheet({ person, onChange, onClose }) {
  const { t } = useTranslation("guests");
  const { user } = useMe();
  const { people, onSearch, error } = usePeopleSearch([user], { areaId: user.areaIds[0] });
  const options = people.map(({ id, displayName }) => ({
    value: id,
    label: id === user.id ? t("actions:you", { name: displayName }) : displayName,
    hint: id === user.id && error ? `${t("actions:peopleMissing")} ${errorText(error)}` : undefined,
    left: <Avatar name={displayName} />,
  }));
  function choose(id) {
    const { displayName, areaIds } = people.find((one) => one.id === id);
    onChange(id === user.id ? null : { id, displayName, areaIds });
  }
  return (
    <OptionSheet
      title={t("behalf.title")}
      value={(person ?? user).id}
      onChange={choose}
      {...{ options, onSearch, onClose }}
    />
  );
}
