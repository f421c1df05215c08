import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errors";
import { Banner, Button, Text } from "../../components/basics";
import { LanguageButton, OpenInApp, usePosterVisit, WelcomeFrame } from "../../features/signIn";
import { fixedServer } from "../../helpers/server";

/**
 * What a poster with a key leads to while nobody is signed in. Otherwise it shows
 * `signIn(wayBack)`, where `wayBack` is a button that returns to the poster.
 */
export default function PosterScreen({ signIn }) {
  const { t } = useTranslation("guests");
  const { poster, place, entering } = usePosterVisit();
  const [member, setMember] = useState(false);
  const closed = place.error?.kind === "refused";
  if (!poster) return signIn();
  if (member) {
    const back = () => setMember(false);
    return signIn(!closed && <Button variant="plain" label={t("poster.back")} onPress={back} />);
  }
  const failure = closed ? place.error : entering.error;
  return (
    <WelcomeFrame
      title={t("poster.title")}
      subtitle={place.data ? `${place.data.orgName} · ${place.data.areaName}` : t("common:appName")}
    >
      {failure && <Banner tone="red" icon="alert-circle" message={errorText(failure)} />}
      {!closed && (
        <>
          <Text center>{t("poster.help")}</Text>
          <Button label={t("poster.enter")} busy={entering.isPending} onPress={entering.mutate} />
        </>
      )}
      <Button variant="secondary" label={t("poster.signIn")} onPress={() => setMember(true)} />
      <OpenInApp />
      <LanguageButton />
      {!fixedServer() && (
        <Text variant="caption" color="muted" center>
          {poster.server}
        </Text>
      )}
    </WelcomeFrame>
  );
}
