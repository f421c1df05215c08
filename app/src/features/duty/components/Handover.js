import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, toast } from "../../../components";
import { GiveDialog, NOBODY, OwnerField } from "../../actions";
import { useHandOver, useHandOverChosen, useWorkload } from "../hooks/useDuty";

/** "2 actions · 1 report", or nothing. */
const workText = (t, work) =>
  ["actions", "courses", "reports"]
    .filter((kind) => work?.[kind] > 0)
    .map((kind) => t(`handover.${kind}`, { count: work[kind] }))
    .join(" · ");

/** What a person has open, and a way to give it to the colleague chosen as `heir`. */
export function useHandover(user) {
  const { t } = useTranslation("duty");
  const [heir, setHeir] = useState(NOBODY);
  const work = workText(t, useWorkload(user.id).data);
  const write = useHandOver(user);
  async function giveTo({ id, displayName: name }) {
    if (!id) return;
    const { released } = await write.mutateAsync(id);
    toast.success(t(released ? "handover.released" : "handover.done", { name, count: released }));
  }
  return { user, work, heir, setHeir, giveTo };
}

/** For the question before someone is deactivated. */
export function HeirField({ handover: { user, work, heir, setHeir } }) {
  const { t } = useTranslation("duty");
  if (!work) return null;
  return (
    <OwnerField
      required={false}
      label={t("handover.heir")}
      help={t("handover.open", { work })}
      without={[user.id]}
      value={heir}
      onChange={setHeir}
    />
  );
}

function AskingButton({ without, message, onGive, ...button }) {
  const { t } = useTranslation("duty");
  const [asking, setAsking] = useState(false);
  const label = t("handover.label");
  return (
    <>
      <Button variant="secondary" label={label} onPress={() => setAsking(true)} {...button} />
      {asking && (
        <GiveDialog
          title={label}
          message={[message, t("handover.hint")].filter(Boolean).join("\n")}
          {...{ without, onGive }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function HandoverButton({ handover: { user, work, giveTo } }) {
  return work ? <AskingButton grow without={[user.id]} message={work} onGive={giveTo} /> : null;
}

export function HandOverChosen({ choice }) {
  const write = useHandOverChosen(choice);
  const without = choice.chosen.map(({ id }) => id);
  return <AskingButton without={without} onGive={({ id }) => write.mutateAsync(id)} />;
}
